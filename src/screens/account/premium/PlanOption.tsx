import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../../components/animations/AnimatedPressable';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { Column, Row } from '../../../components/layout/Flex';
import { RADII, type AppTheme } from '../../../constants/theme';
import { useStyles } from '../../../hooks/useAppTheme';
import type { BillingPlan } from '../../../platform/billing';

interface PlanOptionProps {
  plan: BillingPlan;
  /** Shown when it is above 0. */
  savingPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <AnimatedPressable
      role="radio"
      aria-checked={isSelected}
      pressedScale={0.98}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'secondary'}
      />
      <Row isExpanded isWrapping>
        <AppText variant="heading">{t(`premium.plans.${plan.id}.name`)}</AppText>
        {savingPercent > 0 && (
          <StatusLabel tone="success" label={t('premium.saving', { percent: savingPercent })} />
        )}
      </Row>
      <Column gap={0} align="flex-end">
        <AppText isNumeric variant="heading" weight="extrabold">
          {plan.displayPrice}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t(`premium.plans.${plan.id}.period`)}
        </AppText>
      </Column>
    </AnimatedPressable>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderWidth: 2,
      borderRadius: RADII.card,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary },
  });
}
