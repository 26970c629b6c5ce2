import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { EventDetail } from './EventDetail';

export function EventDetailScreen({ route }: RouteScreenProps<'EventDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isNarrow isScrollable={false} title={t('events.event')}>
      <EventDetail eventId={route.params.eventId} />
    </Screen>
  );
}
