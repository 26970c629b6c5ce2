import type { Coordinates } from '../geography/coordinates';

export const EVENT_PATHS = {
  today: '/me/events/today',
  nearby: '/me/events/nearby',
  bookmarks: '/me/events/bookmarks',
  detail: '/events/:eventId',
  mark: '/events/:eventId/marks/:kind',
  upcoming: '/organizations/:organizationId/upcoming-events',
  managedList: '/organizations/:organizationId/events',
  managedEvent: '/organizations/:organizationId/events/:eventId',
  cancellation: '/organizations/:organizationId/events/:eventId/cancellation',
} as const;

export const EVENT_MARK_KINDS = ['interested', 'bookmark'] as const;
export type EventMarkKind = (typeof EVENT_MARK_KINDS)[number];

/** `following` is the addressed occurrence and every later one of its series. */
export const EVENT_SCOPES = ['occurrence', 'following'] as const;
export type EventScope = (typeof EVENT_SCOPES)[number];

export const EVENT_PERIODS = ['upcoming', 'past'] as const;
export type EventPeriod = (typeof EVENT_PERIODS)[number];

export const TODAY_EVENTS_RADIUS_KM = 10;
export const NEARBY_EVENTS_DAY_COUNT = 30;
export const MAX_EVENT_BOOKMARK_COUNT = 200;

export interface EventSearchArea extends Coordinates {
  radiusKm: number;
}

export interface ManagedEventFilter {
  organizationId: string;
  period: EventPeriod;
  searchText: string;
}

export interface EventTimes {
  startsAt: string;
  endsAt: string;
}

/** One occurrence. */
export interface CommunityEvent extends Coordinates, EventTimes {
  id: string;
  organizationId: string;
  organizationName: string;
  organizationAddress: string;
  timeZone: string;
  title: string;
  description: string;
  /** A room, or the name and address of an off-site venue. May be empty on site. */
  venue: string;
  isOffSite: boolean;
  isWeekly: boolean;
  isCancelled: boolean;
  interestedCount: number;
  isInterested: boolean;
  isBookmarked: boolean;
}
