import { MAX_MISTAKE_COUNT } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../../../components/animations/AnimatedPressable';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Column, Row } from '../../../../components/layout/Flex';
import type { IconName } from '../../../../constants/icons';
import { DENSE_MAX_FONT_SCALE, RADII, TONE_COLORS, type Tone } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useAppServices } from '../../../../platform/appServices';
import type { MarkingProps } from './markingProps';

interface CounterButtonProps {
  label: string;
  /** Without it, the button shows `label`. */
  icon?: IconName;
  tone: Tone;
  isDisabled?: boolean;
  onPress: () => void;
}

function CounterButton({ label, icon, tone, isDisabled, onPress }: CounterButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <AnimatedPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isDisabled && styles.disabled,
        { backgroundColor: colors[background] },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={30} color={foreground} />
      ) : (
        <AppText
          variant="caption"
          weight="bold"
          color={foreground}
          align="center"
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </AnimatedPressable>
  );
}

export function MistakeCounter({ marking }: Pick<MarkingProps, 'marking'>): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useAppServices();
  const { mistakeCount } = marking.values;

  function setMistakeCount(count: number): void {
    haptics.playFeedback('tick');
    marking.updateValues({ mistakeCount: count });
  }

  return (
    <Row justify="space-between" style={styles.row}>
      {marking.isHeard ? (
        <CounterButton
          icon="minus"
          tone="neutral"
          label={t('lessons.marking.removeMistake')}
          isDisabled={mistakeCount === 0}
          onPress={() => setMistakeCount(mistakeCount - 1)}
        />
      ) : (
        <CounterButton
          tone="success"
          label={t('lessons.marking.noMistakes')}
          onPress={() => setMistakeCount(0)}
        />
      )}
      <Column accessible isExpanded gap={0} align="center">
        <AppText isNumeric variant="title">
          {mistakeCount}
        </AppText>
        <AppText
          variant="caption"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        >
          {t('lessons.marking.mistakes', { count: mistakeCount })}
        </AppText>
      </Column>
      <CounterButton
        icon="plus"
        tone="danger"
        label={t('lessons.marking.addMistake')}
        isDisabled={mistakeCount === MAX_MISTAKE_COUNT}
        onPress={() => setMistakeCount(mistakeCount + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  button: {
    flex: 1,
    minHeight: 62,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  disabled: { opacity: 0.5 },
});
