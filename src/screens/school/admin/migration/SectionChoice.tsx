import { calculateShortfall, formatSectionName, type SchoolSection } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../../../components/animations/AnimatedPressable';
import { Icon } from '../../../../components/common/Icon';
import { Notice } from '../../../../components/common/Notice';
import { RADII, type AppTheme } from '../../../../constants/theme';
import { useStyles } from '../../../../hooks/useAppTheme';
import { SeatMeter } from '../SeatMeter';

interface SectionChoiceProps {
  section: SchoolSection;
  addedCount: number;
  isChecked: boolean;
  onPress: () => void;
}

export function SectionChoice({
  section,
  addedCount,
  isChecked,
  onPress,
}: SectionChoiceProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isBlocked = isChecked && calculateShortfall(section, addedCount) > 0;
  const freeSeatCount = section.capacity - section.studentCount;

  return (
    <AnimatedPressable
      role="radio"
      aria-checked={isChecked}
      pressedScale={0.98}
      onPress={onPress}
      style={[styles.card, isChecked && styles.checked, isBlocked && styles.blocked]}
    >
      <SeatMeter
        title={formatSectionName(section)}
        occupancy={section}
        addedCount={addedCount}
        leading={
          <Icon
            name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
            color={isChecked ? 'primary' : 'secondary'}
          />
        }
      />
      {isBlocked && (
        <Notice
          tone="danger"
          message={
            freeSeatCount > 0
              ? t('students.move.roomFor', { count: freeSeatCount })
              : t('students.move.full')
          }
        />
      )}
    </AnimatedPressable>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    card: {
      gap: 12,
      padding: 14,
      borderWidth: 1,
      borderRadius: RADII.card,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    checked: { borderColor: colors.primary },
    blocked: { borderColor: colors.danger },
  });
}
