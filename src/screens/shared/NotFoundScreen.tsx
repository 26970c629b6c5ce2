import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.notFound.title')}>
      <EmptyState
        icon="map-search-outline"
        title={t('navigation.notFound.heading')}
        message={t('navigation.notFound.message')}
        action={{ label: t('navigation.goHome'), to: { screen: 'Home' } }}
      />
    </Screen>
  );
}
