import { buildEnteredDay, buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { listIqamahChanges } from './iqamahChanges';

const ISHA_RULES = [
  { prayer: 'isha', startDate: '2027-01-01', kind: 'fixed', time: '19:30' },
  { prayer: 'isha', startDate: '2027-01-09', kind: 'fixed', time: '19:45' },
];
const ISHA_CHANGE = { prayer: 'isha', date: '2027-01-09', time: '19:45' };

function listMaghribChanges(todayTimes, tomorrowTimes, iqamahRules = []) {
  const enteredDays = [
    buildEnteredDay('2027-01-07', { maghrib: todayTimes }),
    buildEnteredDay('2027-01-08', { maghrib: tomorrowTimes }),
    buildEnteredDay('2027-01-09', {}),
  ];
  return listIqamahChanges(buildTimetable({ enteredDays, iqamahRules }), '2027-01-07').map(
    change => change.time,
  );
}

it.each([
  ['2027-01-05', []],
  ['2027-01-06', [ISHA_CHANGE]],
  ['2027-01-08', [ISHA_CHANGE]],
  ['2027-01-09', []],
])('announces a change for the three days before it, seen from %s', (today, expected) => {
  expect(listIqamahChanges(buildTimetable({ iqamahRules: ISHA_RULES }), today)).toEqual(expected);
});

it('ignores an entered iqamah that drifts with its adhan', () => {
  expect(listMaghribChanges(['16:12', '16:17'], ['16:14', '16:19'])).toEqual([]);
});

it.each([
  [null, []],
  [5, []],
  [15, ['16:30']],
])(
  'announces only large steps of an offset with roundingMinutes %s',
  (roundingMinutes, expected) => {
    const rule = {
      prayer: 'maghrib',
      startDate: '2027-01-01',
      kind: 'offset',
      offsetMinutes: 5,
      roundingMinutes,
    };

    expect(listMaghribChanges(['16:10'], ['16:11'], [rule])).toEqual(expected);
  },
);

it('dates a Dhuhr change on Saturday when Jumu’ah replaces Friday’s', () => {
  const timetable = buildTimetable({
    iqamahRules: [
      { prayer: 'dhuhr', startDate: '2027-01-01', kind: 'fixed', time: '12:45' },
      { prayer: 'dhuhr', startDate: '2027-01-08', kind: 'fixed', time: '13:00' },
    ],
    jumuahSchedules: [{ startDate: '2027-01-01', endDate: null, times: ['13:15'] }],
  });

  expect(listIqamahChanges(timetable, '2027-01-07')).toEqual([
    { prayer: 'dhuhr', date: '2027-01-09', time: '13:00' },
  ]);
});
