import type { BillingStore } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { TextButton } from '../../../components/common/TextButton';
import { Column, Row } from '../../../components/layout/Flex';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useSnackbar } from '../../../hooks/useOverlays';
import { useAppServices } from '../../../platform/appServices';
import type { Billing } from '../../../platform/billing';
import { submitPurchase, useListPremiumPlansQuery } from '../../../services/premiumApi';
import { useAppDispatch } from '../../../store/storeHooks';
import { PlanPicker } from './PlanPicker';
import { STORE_LINKS } from './storeLinks';

function UnavailableCard({ reason }: { reason: 'browser' | 'unavailable' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={{ flexGrow: 1, justifyContent: 'center' }}>
      <EmptyState
        isCompact
        icon={reason === 'browser' ? 'cellphone' : 'crown-outline'}
        title={t(`premium.${reason}.title`)}
        message={t(`premium.${reason}.message`)}
      />
    </Card>
  );
}

function StorePlans({ billing, userId }: { billing: Billing; userId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const plansQuery = useListPremiumPlansQuery();

  async function restorePurchase(): Promise<void> {
    const purchase = await billing.restore();
    if (purchase) {
      await dispatch(submitPurchase(billing, purchase));
    }
    showSnackbar({ message: purchase ? t('premium.restored') : t('premium.nothingToRestore') });
  }

  return (
    <Column>
      <QueryView isCompact query={plansQuery}>
        {plans =>
          plans[0] ? (
            <PlanPicker billing={billing} plans={plans} initialPlan={plans[0]} userId={userId} />
          ) : (
            <UnavailableCard reason="unavailable" />
          )
        }
      </QueryView>
      <Button
        variant="secondary"
        icon="restore"
        label={t('premium.restore')}
        onPress={restorePurchase}
      />
      <Row justify="center" gap={24}>
        <TextButton
          label={t('premium.storeTerms')}
          onPress={() => Linking.openURL(STORE_LINKS[billing.store].termsUrl)}
        />
        <TextButton label={t('account.privacy.title')} to={{ screen: 'Privacy' }} />
      </Row>
    </Column>
  );
}

export function PurchasePanel({
  availableStores,
  userId,
}: {
  availableStores: BillingStore[];
  userId: string;
}): ReactNode {
  const { billing } = useAppServices();
  if (!billing) {
    return <UnavailableCard reason={availableStores.length > 0 ? 'browser' : 'unavailable'} />;
  }
  if (!availableStores.includes(billing.store)) {
    return <UnavailableCard reason="unavailable" />;
  }
  return <StorePlans billing={billing} userId={userId} />;
}
