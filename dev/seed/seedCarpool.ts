import {
  addCalendarDays,
  MILLISECONDS_PER_HOUR,
  toInstant,
  type CarpoolDirection,
  type CarpoolOfferStatus,
  type WallClockTime,
} from '@riwaq/core';
import { insertRows } from './insertRows';
import type { SeedContext } from './seedContext';
import { createSeedEventId } from './seedEvents';
import { createSeedId, SEED_MOSQUE_ID } from './seedIds';

/** People are named by the local part of their seeded email. */
interface SeedListing {
  origin: string;
  owner: string;
  direction: CarpoolDirection;
  seatCount: number;
  departure: [dayOffset: number, time: WallClockTime];
  eventTitle?: string;
  note: string;
  offers: [author: string, status: CarpoolOfferStatus, note: string][];
}

const TAFSIR_TITLE = 'Tafsir circle: Surah al-Kahf';

const LISTINGS: SeedListing[] = [
  {
    origin: 'Stratford station',
    owner: 'omar.siddiq',
    direction: 'offer',
    seatCount: 3,
    departure: [0, '19:20'],
    eventTitle: TAFSIR_TITLE,
    note: 'Grey estate car, by the taxi rank. Happy to drop you back afterwards.',
    offers: [['member', 'accepted', 'I’ll be there five minutes early, insha’Allah.']],
  },
  {
    origin: 'Bow Road',
    owner: 'khadija.yilmaz',
    direction: 'request',
    seatCount: 2,
    departure: [0, '19:30'],
    eventTitle: TAFSIR_TITLE,
    note: 'For me and my mother, who has a folding walker.',
    offers: [],
  },
  {
    origin: 'Hackney Central',
    owner: 'hamza.diallo',
    direction: 'offer',
    seatCount: 4,
    departure: [1, '12:30'],
    note: 'Seven-seater, leaving from outside the library.',
    offers: [],
  },
  {
    origin: 'Leyton High Road',
    owner: 'member',
    direction: 'offer',
    seatCount: 1,
    departure: [2, '17:50'],
    eventTitle: 'Community dinner',
    note: 'One spare seat, and room in the boot for a dish.',
    offers: [
      ['maryam.hassan', 'pending', 'Salaam! I’m two minutes from the High Road.'],
      ['zainab.begum', 'pending', 'Could you pick me up by the post office?'],
    ],
  },
  {
    origin: 'Canary Wharf',
    owner: 'bilal.osman',
    direction: 'offer',
    seatCount: 1,
    departure: [2, '18:00'],
    eventTitle: 'Community dinner',
    note: '',
    offers: [['ibrahim.farouk', 'accepted', 'Jazak Allah khayr.']],
  },
];

export function createSeedListingId(origin: string): string {
  return createSeedId(`carpool ${origin}`);
}

export async function seedCarpool({ client, now, today }: SeedContext): Promise<void> {
  await insertRows(
    client,
    'carpool_listings',
    LISTINGS.map(({ departure: [dayOffset, time], eventTitle, ...listing }, index) => ({
      id: createSeedListingId(listing.origin),
      owner_id: createSeedId(`${listing.owner}@riwaq.test`),
      organization_id: SEED_MOSQUE_ID,
      event_id: eventTitle ? createSeedEventId(eventTitle) : null,
      direction: listing.direction,
      seat_count: listing.seatCount,
      departs_at: toInstant(addCalendarDays(today, dayOffset), time, 'Europe/London'),
      origin: listing.origin,
      note: listing.note,
      phone: `07700 90010${index}`,
    })),
  );
  await insertRows(
    client,
    'carpool_offers',
    LISTINGS.flatMap(({ origin, offers }) =>
      offers.map(([author, status, note], index) => ({
        listing_id: createSeedListingId(origin),
        author_id: createSeedId(`${author}@riwaq.test`),
        status,
        note,
        phone: `07700 90020${index}`,
        created_at: new Date(now.getTime() - (3 - index) * MILLISECONDS_PER_HOUR),
      })),
    ),
  );
}
