import { calculateYearlySavingPercent } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Column } from '../../../components/layout/Flex';
import type { Billing, BillingPlan } from '../../../platform/billing';
import { subscribeToPremium } from '../../../services/premiumApi';
import { useAppDispatch } from '../../../store/storeHooks';
import { PlanOption } from './PlanOption';

const OUTCOME_TONES = { pending: 'info', unconfirmed: 'warning', failed: 'danger' } as const;

interface PlanPickerProps {
  billing: Billing;
  plans: BillingPlan[];
  initialPlan: BillingPlan;
  userId: string;
}

function getSavingPercent(plan: BillingPlan, plans: BillingPlan[]): number {
  const monthlyPrice = plans.find(({ id }) => id === 'premium_monthly')?.price;
  return plan.id === 'premium_yearly' && plan.price && monthlyPrice
    ? calculateYearlySavingPercent(monthlyPrice, plan.price)
    : 0;
}

export function PlanPicker({ billing, plans, initialPlan, userId }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [selectedPlan, setSelectedPlan] = useState(initialPlan);
  const [notice, setNotice] = useState<keyof typeof OUTCOME_TONES | null>(null);
  const priceTexts = {
    price: selectedPlan.displayPrice,
    period: t(`premium.plans.${selectedPlan.id}.period`),
  };

  async function buySelectedPlan(): Promise<void> {
    setNotice(null);
    const outcome = await dispatch(subscribeToPremium(billing, selectedPlan.id, userId));
    if (outcome !== 'purchased' && outcome !== 'cancelled') {
      setNotice(outcome);
    }
  }

  return (
    <Column>
      <Column role="radiogroup" aria-label={t('premium.choosePlan')} gap={8}>
        {plans.map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={getSavingPercent(plan, plans)}
            isSelected={plan.id === selectedPlan.id}
            onSelect={() => setSelectedPlan(plan)}
          />
        ))}
      </Column>
      {notice && <Notice tone={OUTCOME_TONES[notice]} message={t(`premium.outcomes.${notice}`)} />}
      <Button label={t('premium.subscribe', priceTexts)} onPress={buySelectedPlan} />
      <AppText variant="caption" color="secondary" align="center">
        {t('premium.renewalTerms', { ...priceTexts, store: t(`premium.stores.${billing.store}`) })}
      </AppText>
    </Column>
  );
}
