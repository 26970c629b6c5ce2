import type { ReactNode } from 'react';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { EventForm } from './EventForm';

export function NewEventScreen({ route }: RouteScreenProps<'NewEvent'>): ReactNode {
  return <EventForm organizationId={route.params.organizationId} />;
}
