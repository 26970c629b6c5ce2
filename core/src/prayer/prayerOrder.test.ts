import fc from 'fast-check';
import { addCalendarDays } from '../time/calendarDate';
import { calculatePrayerDay } from './calculatePrayerDay';
import { ASR_SCHOOLS, CALCULATION_METHODS, DAILY_TIMES, HIGH_LATITUDE_RULES } from './prayerTypes';

/** Uniform, unlike fc.double, which mostly gives values near zero. */
const createDegrees = (limit: number) =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map(value => value / 1000);

const anyInput = fc.record({
  latitude: createDegrees(90),
  longitude: createDegrees(180),
  date: fc.nat(55_150).map(dayCount => addCalendarDays('1925-01-01', dayCount)),
  timeZone: fc.constantFrom('Europe/London', 'Asia/Kathmandu', 'Pacific/Apia', 'America/Adak'),
  method: fc.constantFrom(...CALCULATION_METHODS),
  asrSchool: fc.constantFrom(...ASR_SCHOOLS),
  highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
});

it('gives six ascending times for any position, date and method', () => {
  const property = fc.property(anyInput, input => {
    const day = calculatePrayerDay(input);

    return DAILY_TIMES.slice(1).every((name, index) => day[DAILY_TIMES[index]] < day[name]);
  });

  fc.assert(property, { seed: 1448, numRuns: 2000 });
});
