import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { useIsWide } from '../../hooks/useIsWide';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { EventDetail } from './EventDetail';

export function EventDetailScreen({ route }: RouteScreenProps<'EventDetail'>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <Screen isScrollable={false} title={t('events.event')}>
      <EventDetail eventId={route.params.eventId} hasTwoColumns={isWide} />
    </Screen>
  );
}
