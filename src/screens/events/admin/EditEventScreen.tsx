import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useEvent } from '../useEventQueries';
import { EventForm } from './EventForm';

export function EditEventScreen({ route }: RouteScreenProps<'EditEvent'>): ReactNode {
  const { t } = useTranslation();
  const query = useEvent(route.params.eventId);

  if (query.currentData) {
    return <EventForm organizationId={route.params.organizationId} event={query.currentData} />;
  }
  return (
    <Screen title={t('events.form.editTitle')}>
      <QueryView
        query={query}
        placeholder={<LoadingPlaceholder shape="fields" count={6} wideColumnCount={2} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
