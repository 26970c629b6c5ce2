import type { Coordinates, WallClockTime } from '@riwaq/core';

export interface SeedEvent {
  title: string;
  /** An organization in London. Defaults to the home mosque. */
  host?: string;
  schedule: [dayOffset: number, startTime: WallClockTime, endTime: WallClockTime] | 'inProgress';
  weekCount?: number;
  venue: string;
  position?: Coordinates;
  interestedCount: number;
  isCancelled?: boolean;
  description: string;
}

/** Fictitious. */
export const SEED_EVENTS: SeedEvent[] = [
  {
    title: 'Tafsir circle: Surah al-Kahf',
    schedule: [0, '20:00', '21:15'],
    weekCount: 6,
    venue: 'Main hall',
    interestedCount: 42,
    description:
      'We read a passage together, then the imam explains its meaning and takes questions. No Arabic is needed, and you can join in any week.\n\nTea is served afterwards. The women’s gallery has a live audio link.',
  },
  {
    title: 'Community dinner',
    schedule: [2, '18:30', '21:00'],
    venue: 'Community hall',
    interestedCount: 54,
    description:
      'A shared meal for families, neighbours and anyone new to the area. Bring a dish if you can, and label anything with nuts.',
  },
  {
    title: 'Youth five-a-side',
    schedule: [3, '10:30', '12:00'],
    weekCount: 4,
    venue: 'Meadow Park pitches',
    position: { latitude: 51.5365, longitude: -0.039 },
    interestedCount: 18,
    description: 'Friendly football for ages 11 to 17. Bring trainers and a bottle of water.',
  },
  {
    title: 'Elders’ coffee morning',
    schedule: [5, '10:30', '12:00'],
    venue: 'Library',
    interestedCount: 9,
    isCancelled: true,
    description: 'Coffee, company and help with forms and phones.',
  },
  {
    title: 'Preparing for Ramadan',
    schedule: [9, '14:30', '16:00'],
    venue: 'Main hall',
    interestedCount: 37,
    description: 'The imam and a local GP answer questions on fasting, health and family routines.',
  },
  {
    title: 'Winter coat collection',
    schedule: [-6, '11:00', '15:00'],
    venue: 'Courtyard',
    interestedCount: 26,
    description: 'Clean, warm coats in any size, for the night shelter.',
  },
  {
    title: 'Food bank drop-in',
    host: 'Riverside Islamic Centre',
    schedule: 'inProgress',
    venue: 'Side entrance',
    interestedCount: 14,
    description: 'Collect a parcel or leave a donation. No referral is needed.',
  },
  {
    title: 'Sisters’ halaqah',
    host: 'Baitul Aman Mosque',
    schedule: [0, '18:00', '19:15'],
    weekCount: 4,
    venue: 'First floor',
    interestedCount: 23,
    description: 'A weekly study circle on the forty hadith of an-Nawawi. Children are welcome.',
  },
  {
    title: 'Arabic for beginners',
    host: 'Darul Ilm',
    schedule: [1, '19:00', '20:30'],
    weekCount: 4,
    venue: 'Classroom 2',
    interestedCount: 16,
    description: 'From the alphabet to your first sentences. Books are provided.',
  },
  {
    title: 'Open morning for new families',
    host: 'Noor Academy',
    schedule: [4, '09:30', '12:00'],
    venue: 'Assembly hall',
    interestedCount: 21,
    description: 'Meet the teachers, sit in on a hifz class and ask about places for next term.',
  },
  {
    title: 'Calligraphy workshop',
    host: 'Roding Valley Jamia Masjid',
    schedule: [6, '14:00', '16:00'],
    venue: 'Studio',
    interestedCount: 11,
    description: 'Cut a reed pen and learn the first strokes of the naskh script.',
  },
];
