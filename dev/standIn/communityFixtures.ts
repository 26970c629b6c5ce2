import type {
  CarpoolListingDetail,
  CarpoolOffer,
  CommunityEvent,
  Idea,
  Page,
  ReportedPost,
} from '@riwaq/core';
import { createSeedId, SEED_MOSQUE_ID, SEED_POSITION } from '../seed/seedIds';
import { TEST_START_TIME } from './fakeClock';

export const OTHER_USER = { id: createSeedId('Omar Siddiq'), name: 'Omar Siddiq' };

export function buildLastPage<Item>(...items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** On the evening of TEST_START_TIME's date. */
export function buildEvent(overrides: Partial<CommunityEvent> = {}): CommunityEvent {
  return {
    ...SEED_POSITION,
    id: createSeedId('Tafsir circle'),
    organizationId: SEED_MOSQUE_ID,
    organizationName: 'Masjid an-Noor',
    organizationAddress: '14 Mill Lane, London',
    timeZone: 'Europe/London',
    title: 'Tafsir circle',
    description: 'Tea is served afterwards.',
    venue: 'Main hall',
    startsAt: '2027-01-07T20:00:00.000Z',
    endsAt: '2027-01-07T21:00:00.000Z',
    isOffSite: false,
    isWeekly: false,
    isCancelled: false,
    interestedCount: 42,
    isInterested: false,
    isBookmarked: false,
    ...overrides,
  };
}

export function buildCarpoolListing(
  overrides: Partial<CarpoolListingDetail> = {},
): CarpoolListingDetail {
  return {
    id: createSeedId('Stratford'),
    ownerId: OTHER_USER.id,
    ownerName: OTHER_USER.name,
    ownerContact: null,
    organizationId: SEED_MOSQUE_ID,
    organizationName: 'Masjid an-Noor',
    timeZone: 'Europe/London',
    eventId: null,
    eventTitle: null,
    isEventCancelled: false,
    direction: 'offer',
    seatCount: 2,
    remainingSeatCount: 2,
    departsAt: '2027-01-07T19:30:00.000Z',
    origin: 'Stratford',
    note: '',
    status: 'open',
    pendingOfferCount: 0,
    ownOfferStatus: null,
    offers: [],
    ...overrides,
  };
}

export function buildCarpoolOffer(overrides: Partial<CarpoolOffer> = {}): CarpoolOffer {
  return {
    id: createSeedId('Room for me?'),
    authorId: OTHER_USER.id,
    authorName: OTHER_USER.name,
    seatCount: 1,
    note: 'Room for me?',
    status: 'pending',
    createdAt: TEST_START_TIME,
    contact: null,
    ...overrides,
  };
}

export function buildIdea(overrides: Partial<Idea> = {}): Idea {
  return {
    id: createSeedId('A widget'),
    authorId: OTHER_USER.id,
    authorName: OTHER_USER.name,
    text: 'A widget',
    status: 'open',
    voteCount: 7,
    hasVoted: false,
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

export function buildReportedPost(): ReportedPost {
  const { id: postId, authorName, text } = buildIdea();
  return {
    postType: 'idea',
    postId,
    authorName,
    text,
    firstReportedAt: TEST_START_TIME,
    reportCount: 1,
    reports: [
      {
        reporterId: createSeedId('Idris Bello'),
        reporterName: 'Idris Bello',
        reason: 'spam',
        note: '',
        reportedText: 'Buy now',
      },
    ],
  };
}
