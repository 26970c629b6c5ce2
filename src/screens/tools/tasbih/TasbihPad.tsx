import {
  getTasbihRound,
  isTasbihRoundComplete,
  type CalendarDate,
  type TasbihCounter,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Column } from '../../../components/layout/Flex';
import { ScriptureText } from '../../../components/quran/ScriptureText';
import { DHIKR_PRESETS, isDhikrPresetId } from '../../../constants/dhikrPresets';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useToday } from '../../../hooks/useNow';
import { useAppDispatch } from '../../../store/storeHooks';
import type { AppThunk } from '../../../store/storeTypes';
import { counterIncremented, getActiveCounter } from '../../../store/tasbihSlice';
import { getDeviceTimeZone } from '../../../utils/getDeviceTimeZone';
import { BeadRing } from './BeadRing';
import { getCounterLabel } from './getCounterLabel';

const MIN_RING_SIZE = 190;

/** Reads the count from the store, because several taps can arrive between two renders. */
function countTap(today: CalendarDate): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    dispatch(counterIncremented(today));
    const counter = getActiveCounter(getState().tasbih);
    services.haptics.playFeedback(isTasbihRoundComplete(counter) ? 'success' : 'tick');
  };
}

function DhikrTitle({ counter }: { counter: TasbihCounter }): ReactNode {
  const { t } = useTranslation();
  if (!isDhikrPresetId(counter.id)) {
    return (
      <AppText variant="title" align="center">
        {counter.label}
      </AppText>
    );
  }
  return (
    <Column gap={4}>
      <ScriptureText isCentered fontSize={38} maxFontSizeMultiplier={1}>
        {DHIKR_PRESETS[counter.id].arabicText}
      </ScriptureText>
      <AppText color="secondary" align="center">
        {t(`tools.tasbih.presets.${counter.id}.meaning`)}
      </AppText>
    </Column>
  );
}

function CountReadout({
  counter: { count, target },
  ringSize,
}: {
  counter: TasbihCounter;
  ringSize: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const countText = formatNumber(count);
  const fontSize = Math.ceil(ringSize / Math.max(4.2, countText.length));
  const round = target === null ? null : getTasbihRound(count, target);

  return (
    <>
      <AppText
        isNumeric
        variant="display"
        color="onSky"
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {countText}
      </AppText>
      {round && (
        <AppText
          variant="heading"
          weight="medium"
          color="onSky"
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {round.number === 1
            ? t('tools.tasbih.ofTarget', { target })
            : t('tools.tasbih.roundProgress', {
                number: round.number,
                roundCount: round.count,
                target,
              })}
        </AppText>
      )}
    </>
  );
}

/** The whole area counts a tap. It scrolls only when large text or a short screen overflows it. */
export function TasbihPad({ counter }: { counter: TasbihCounter }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday(getDeviceTimeZone());
  const { width, height, onLayout } = useLayoutSize();
  const ringSize = Math.max(MIN_RING_SIZE, Math.min(width, height));
  const isComplete = isTasbihRoundComplete(counter);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
      <Pressable
        role="button"
        aria-label={t('tools.tasbih.padLabel', {
          label: getCounterLabel(counter),
          total: counter.count,
        })}
        onPress={() => dispatch(countTap(today))}
        style={styles.pad}
      >
        {({ pressed }) => (
          <>
            <DhikrTitle counter={counter} />
            <View onLayout={onLayout} style={styles.ringArea}>
              <View style={[styles.ring, pressed && styles.pressedRing]}>
                <BeadRing counter={counter} size={ringSize}>
                  <CountReadout counter={counter} ringSize={ringSize} />
                </BeadRing>
              </View>
            </View>
            <AppText
              variant="caption"
              weight={isComplete ? 'bold' : 'medium'}
              color={isComplete ? 'success' : 'secondary'}
              align="center"
            >
              {t(isComplete ? 'tools.tasbih.targetReached' : 'tools.tasbih.tapHint')}
            </AppText>
          </>
        )}
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  pad: { flexGrow: 1, justifyContent: 'center', gap: 24, userSelect: 'none', outlineOffset: -2 },
  ringArea: {
    flexGrow: 1,
    minHeight: MIN_RING_SIZE,
    maxHeight: 380,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Out of the flow, so that the ring's size does not change the area that it is measured from.
  ring: { position: 'absolute' },
  pressedRing: { opacity: 0.88 },
});
