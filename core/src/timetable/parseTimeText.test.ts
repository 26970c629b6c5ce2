import { parseTimeText } from './parseTimeText';

it.each([
  ['545', 'fajr', '05:45'],
  ['545', 'maghrib', '17:45'],
  ['1745', 'maghrib', '17:45'],
  ['11:50', 'dhuhr', '11:50'],
  ['1:15', 'dhuhr', '13:15'],
  ['12.2', 'dhuhr', '12:20'],
  ['4,05', 'asr', '16:05'],
  ['8', 'isha', '20:00'],
  ['12:20', 'isha', '00:20'],
  ['01:10', 'isha', '01:10'],
  ['24:05', 'isha', '00:05'],
  ['12:01 PM', 'dhuhr', '12:01'],
  ['11:50 p.m.', 'fajr', '23:50'],
  ['5:45:00\u202FAM', 'fajr', '05:45'],
  ['5h45', 'fajr', '05:45'],
  ['٥:٤٥ م', 'maghrib', '17:45'],
  ['05:45 (BST)', 'fajr', '05:45'],
  ['0.2395833', 'fajr', '05:45'],
  ['0.2', 'isha', '00:20'],
])('reads %s for %s as %s', (text, name, expectedTime) => {
  expect(parseTimeText(text, name)).toBe(expectedTime);
});

it.each(['', 'soon', '8;45', '575', '25:00', '6:5', '17:00 am', '-5:45'])('rejects "%s"', text => {
  expect(parseTimeText(text, 'fajr')).toBeNull();
});
