import type { PrayerTimetable } from '@riwaq/core';
import { buildOrganization, buildUser } from '../../standIn/accountFixtures';
import { buildEnteredDay, buildTimetable } from '../../standIn/prayerFixtures';
import { createTestApp, type TestApp } from './createTestApp';

/** A member whose home mosque has entered 7 January in full and 8 January with Fajr alone. */
export function createHomeMosqueApp(timetableOverrides: Partial<PrayerTimetable> = {}): TestApp {
  const enteredDays = [
    buildEnteredDay('2027-01-07', {
      fajr: ['06:24', '06:45'],
      dhuhr: ['12:11', '12:45'],
      asr: ['13:52', '14:15'],
      maghrib: ['16:12', '16:17'],
      isha: ['17:44', '19:30'],
    }),
    buildEnteredDay('2027-01-08', { fajr: ['05:10'] }),
  ];
  const mosque = buildOrganization({
    timetable: buildTimetable({ enteredDays, ...timetableOverrides }),
  });
  return createTestApp({ user: buildUser({ homeMosqueId: mosque.id }), organizations: [mosque] });
}
