import {
  addCalendarDays,
  createCalculatedTimetable,
  FACILITY_KINDS,
  listDates,
  mapPrayers,
  normalizeSearchText,
  resolvePrayerDay,
  type CalendarDate,
  type EnteredPrayerDay,
  type IqamahRule,
  type PrayerTimetable,
} from '@riwaq/core';
import { insertRows } from './insertRows';
import { SEED_CITIES } from './organizationList';
import type { SeedContext } from './seedContext';
import { createSeedId } from './seedIds';

const ORGANIZATIONS = SEED_CITIES.flatMap(({ name: cityName, timeZone, method, organizations }) =>
  organizations.map(([name, street, latitude, longitude, kind]) => ({
    id: createSeedId(name),
    name,
    kind,
    address: `${street}, ${cityName}`,
    timetable: createCalculatedTimetable(
      { latitude, longitude, timeZone },
      { method, asrSchool: 'standard' },
    ),
  })),
);

function createIqamahRules(startDate: CalendarDate, offsetMinutes: number): IqamahRule[] {
  return [
    { prayer: 'fajr', startDate, kind: 'offset', offsetMinutes, roundingMinutes: 15 },
    {
      prayer: 'dhuhr',
      startDate,
      kind: 'offset',
      offsetMinutes: offsetMinutes + 10,
      roundingMinutes: 15,
    },
    { prayer: 'asr', startDate, kind: 'offset', offsetMinutes, roundingMinutes: 15 },
    { prayer: 'maghrib', startDate, kind: 'offset', offsetMinutes: 5, roundingMinutes: null },
    {
      prayer: 'isha',
      startDate,
      kind: 'offset',
      offsetMinutes: offsetMinutes + 13,
      roundingMinutes: 15,
    },
  ];
}

function createEnteredDay(timetable: PrayerTimetable, date: CalendarDate): EnteredPrayerDay {
  const day = resolvePrayerDay(timetable, date);
  return {
    date,
    sunrise: null,
    ...mapPrayers(prayer => ({ adhan: day[prayer].adhan?.time ?? null, iqamah: null })),
  };
}

export async function seedOrganizations({ client, now, today }: SeedContext): Promise<void> {
  const startDate = addCalendarDays(today, -7);
  const enteredDates = listDates({ startDate, endDate: addCalendarDays(today, 14) });

  const organizationRows = ORGANIZATIONS.map(({ id, name, kind, address, timetable }, index) => ({
    id,
    name,
    address,
    type: kind === 'school' ? 'school' : 'mosque',
    slug:
      normalizeSearchText(name)
        .match(/[a-z]+/g)
        ?.join('-') ?? `mosque-${index}`,
    listing_status: 'listed',
    is_claimed: kind !== 'unclaimed',
    latitude: timetable.latitude,
    longitude: timetable.longitude,
    time_zone: timetable.timeZone,
    calculation: timetable.calculation,
    iqamah_rules: kind === 'entered' ? createIqamahRules(startDate, 15 + (index % 3) * 15) : [],
    jumuah_schedules:
      kind === 'entered' ? [{ startDate, endDate: null, times: ['13:15', '13:45'] }] : [],
    timetable_updated_at: kind === 'entered' ? `${addCalendarDays(today, -2)}T09:00Z` : null,
    created_at: now,
  }));
  const prayerDayRows = ORGANIZATIONS.filter(({ kind }) => kind === 'entered').flatMap(
    ({ id, timetable }) =>
      enteredDates.map(date => ({
        organization_id: id,
        date,
        entered_day: createEnteredDay(timetable, date),
      })),
  );
  const facilityRows = ORGANIZATIONS.filter(({ kind }) => kind !== 'unclaimed').flatMap(
    ({ id }, index) =>
      FACILITY_KINDS.slice(index % 4, 5 + (index % 7)).map((kind, sortIndex) => ({
        organization_id: id,
        kind,
        sort_index: sortIndex,
      })),
  );

  await insertRows(client, 'organizations', organizationRows);
  await insertRows(client, 'prayer_days', prayerDayRows);
  await insertRows(client, 'facilities', facilityRows);
}
