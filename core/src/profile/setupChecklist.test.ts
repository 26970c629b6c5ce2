import { buildOrganization } from '../../../dev/standIn/accountFixtures';
import { buildEnteredDay, buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { listRemainingSetupSteps } from './setupChecklist';

const OVERVIEW = {
  newFollowerCount: 0,
  adminCount: 1,
  unconfirmedMemberCount: 0,
  lastEnteredDate: null,
};

it('lists every step for a new mosque', () => {
  expect(listRemainingSetupSteps(buildOrganization(), OVERVIEW)).toHaveLength(8);
});

it('accepts entered iqamah times in place of rules', () => {
  const enteredDays = [buildEnteredDay('2027-01-07', { fajr: ['06:24', '06:45'] })];
  const mosque = buildOrganization({ timetable: buildTimetable({ enteredDays }) });

  expect(listRemainingSetupSteps(mosque, OVERVIEW)).not.toContain('iqamah');
});

it('completes the team step with a second admin', () => {
  expect(
    listRemainingSetupSteps(buildOrganization(), { ...OVERVIEW, adminCount: 2 }),
  ).not.toContain('team');
});
