import type { InterviewSlot } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../../components/animations/AnimatedPressable';
import { AppText } from '../../../components/common/AppText';
import { Grid } from '../../../components/layout/Grid';
import { MIN_TOUCH_SIZE, RADII, type AppTheme } from '../../../constants/theme';
import { useStyles } from '../../../hooks/useAppTheme';
import { useFormatters } from '../../../hooks/useFormatters';

interface SlotGridProps {
  slots: InterviewSlot[];
  /** What pressing a free slot does, for screen readers. */
  getActionLabel: (slot: InterviewSlot) => string;
  onPress: (slot: InterviewSlot) => unknown;
}

export function SlotGrid({ slots, getActionLabel, onPress }: SlotGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const styles = useStyles(createStyles);
  return (
    <Grid columnCount={3} wideColumnCount={5} gap={8}>
      {slots.map(slot => {
        const time = formatTime(slot.startTime);
        return (
          <AnimatedPressable
            key={slot.id}
            disabled={!slot.isFree}
            aria-label={slot.isFree ? getActionLabel(slot) : t('interviews.slotTaken', { time })}
            onPress={() => onPress(slot)}
            style={[styles.slot, slot.isFree && styles.freeSlot]}
          >
            <AppText
              isNumeric
              align="center"
              weight={slot.isFree ? 'bold' : 'medium'}
              color={slot.isFree ? 'primary' : 'secondary'}
              style={!slot.isFree && styles.takenTime}
            >
              {time}
            </AppText>
          </AnimatedPressable>
        );
      })}
    </Grid>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    slot: {
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      borderRadius: RADII.tile,
      borderWidth: 1,
      borderColor: colors.border,
    },
    freeSlot: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
    takenTime: { textDecorationLine: 'line-through' },
  });
}
