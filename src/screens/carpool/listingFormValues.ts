import {
  getZonedDate,
  getZonedTime,
  MILLISECONDS_PER_MINUTE,
  type CalendarDate,
  type CarpoolListingDetail,
  type CarpoolListingInput,
  type CommunityEvent,
} from '@riwaq/core';

const SUGGESTED_TRAVEL_MS = 30 * MILLISECONDS_PER_MINUTE;

type Departure = Pick<CarpoolListingInput, 'departureDate' | 'departureTime'>;

function toDeparture(instant: Date, timeZone: string): Departure {
  return {
    departureDate: getZonedDate(instant, timeZone),
    departureTime: getZonedTime(instant, timeZone),
  };
}

export function suggestDeparture({ startsAt, timeZone }: CommunityEvent): Departure {
  return toDeparture(new Date(Date.parse(startsAt) - SUGGESTED_TRAVEL_MS), timeZone);
}

export function createListingValues(
  today: CalendarDate,
  organizationId = '',
  event?: CommunityEvent,
): CarpoolListingInput {
  return {
    ...(event ? suggestDeparture(event) : { departureDate: today, departureTime: '' }),
    direction: 'offer',
    organizationId,
    eventId: event?.id ?? null,
    origin: '',
    seatCount: 1,
    note: '',
    phone: '',
  };
}

export function toListingValues(listing: CarpoolListingDetail): CarpoolListingInput {
  const { direction, organizationId, eventId, origin, seatCount, note } = listing;
  return {
    ...toDeparture(new Date(listing.departsAt), listing.timeZone),
    direction,
    organizationId,
    eventId,
    origin,
    seatCount,
    note,
    phone: listing.ownerContact?.phone ?? '',
  };
}
