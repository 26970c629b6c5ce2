import type { EnteredPrayerDay, PrayerTimetable } from '@riwaq/core';
import { createMember, createOrganization, createPrayerDays, type TestUser } from './builders';
import type { TestServer } from './testServer';

interface TestMosque {
  id: string;
  admin: TestUser;
  /** The prefix of the mosque's timetable routes. */
  path: string;
  /** As a guest reads it, with the entered days of 2027. */
  getTimetable: () => Promise<PrayerTimetable>;
}

export async function createMosqueWithAdmin(
  server: TestServer,
  enteredDays: EnteredPrayerDay[] = [],
): Promise<TestMosque> {
  const { id } = await createOrganization(server);
  await createPrayerDays(server, id, enteredDays);
  const path = `/organizations/${id}/prayer-timetable`;
  return {
    id,
    path,
    admin: await createMember(server, id, 'mosque_admin'),
    getTimetable: async () =>
      (await server.guest.get(path, { startDate: '2027-01-01', endDate: '2027-12-31' })).body,
  };
}
