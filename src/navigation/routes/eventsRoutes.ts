import { ADMIN_ROLES } from '@riwaq/core';
import type { OrganizationParams, RouteTable } from '../routeTypes';

export type EventsRouteParams = {
  Events: undefined;
  EventDetail: { eventId: string };
  ManageEvents: OrganizationParams;
  NewEvent: OrganizationParams;
  /** An event that has ended or is cancelled opens as a copy. */
  EditEvent: OrganizationParams & { eventId: string };
};

export const EVENTS_ROUTES: RouteTable<EventsRouteParams> = {
  Events: {
    path: 'events',
    titleKey: 'events.title',
    access: 'signedIn',
    tab: 'Events',
    loadScreen: async () => (await import('../../screens/events/EventsScreen')).EventsScreen,
  },
  EventDetail: {
    path: 'events/:eventId',
    titleKey: 'events.event',
    access: 'public',
    tab: 'Events',
    loadScreen: async () =>
      (await import('../../screens/events/EventDetailScreen')).EventDetailScreen,
  },
  ManageEvents: {
    path: 'portal/:organizationId/events',
    titleKey: 'events.manage.title',
    access: ADMIN_ROLES,
    tab: 'Portal',
    portalMenu: { icon: 'calendar-edit-outline', tone: 'warning', group: 'community', order: 30 },
    loadScreen: async () =>
      (await import('../../screens/events/admin/ManageEventsScreen')).ManageEventsScreen,
  },
  NewEvent: {
    path: 'portal/:organizationId/events/new',
    titleKey: 'events.form.newTitle',
    access: ADMIN_ROLES,
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/events/admin/NewEventScreen')).NewEventScreen,
  },
  EditEvent: {
    path: 'portal/:organizationId/events/:eventId/edit',
    titleKey: 'events.form.editTitle',
    access: ADMIN_ROLES,
    tab: 'Portal',
    loadScreen: async () =>
      (await import('../../screens/events/admin/EditEventScreen')).EditEventScreen,
  },
};
