import { listTasbihDates } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useIsPremium } from '../../../hooks/useIsPremium';
import { useGoBack } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/storeHooks';
import { TasbihHistory } from './TasbihHistory';

function HistoryContent(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isPremium = useIsPremium();
  const counters = useAppSelector(state => state.tasbih.counters);
  const [firstDate] = listTasbihDates(counters);

  if (!isPremium) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('tools.history.supportersOnly.title')}
        message={t('tools.history.supportersOnly.message')}
        action={{ label: t('premium.open'), to: { screen: 'Premium' } }}
        secondaryAction={{ label: t('tools.history.keepCounting'), onPress: goBack }}
      />
    );
  }
  if (!firstDate) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('tools.history.empty.title')}
        message={t('tools.history.empty.message')}
        action={{ label: t('tools.history.startCounting'), onPress: goBack }}
      />
    );
  }
  return <TasbihHistory counters={counters} firstDate={firstDate} />;
}

export function TasbihHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('tools.history.title')} subtitle={t('tools.history.subtitle')}>
      <HistoryContent />
    </Screen>
  );
}
