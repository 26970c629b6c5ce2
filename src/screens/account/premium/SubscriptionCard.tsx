import { getZonedDate, type PremiumSubscription } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { Row } from '../../../components/layout/Flex';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { getDeviceTimeZone } from '../../../utils/getDeviceTimeZone';
import { joinDetails } from '../../../utils/joinDetails';
import { STORE_LINKS } from './storeLinks';

const STATE_TONES = {
  renewing: 'success',
  ending: 'info',
  overdue: 'warning',
  ended: 'neutral',
} as const;

function getSubscriptionState(
  { expiresAt, willRenew }: PremiumSubscription,
  now: Date,
): keyof typeof STATE_TONES {
  if (Date.parse(expiresAt) > now.getTime()) {
    return willRenew ? 'renewing' : 'ending';
  }
  return willRenew ? 'overdue' : 'ended';
}

export function SubscriptionCard({
  subscription,
}: {
  subscription: PremiumSubscription;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { store, planId, expiresAt } = subscription;
  const state = getSubscriptionState(subscription, useNow());
  const date = formatDate(getZonedDate(new Date(expiresAt), getDeviceTimeZone()), 'dayMonthYear');

  return (
    <Card>
      <Row>
        <AppText variant="heading" style={{ flex: 1 }}>
          {joinDetails(t(`premium.plans.${planId}.name`), t(`premium.stores.${store}`))}
        </AppText>
        <StatusLabel tone={STATE_TONES[state]} label={t(`premium.states.${state}.label`)} />
      </Row>
      <AppText color="secondary">{t(`premium.states.${state}.text`, { date })}</AppText>
      {state !== 'ended' && (
        <Button
          variant="tinted"
          icon="open-in-new"
          label={t('premium.manage')}
          onPress={() => Linking.openURL(STORE_LINKS[store].managementUrl)}
        />
      )}
    </Card>
  );
}
