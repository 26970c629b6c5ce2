import { CalculationMethod, CalculationParameters, HighLatitudeRule, Madhab } from 'adhan';
import type { Coordinates } from '../geography/coordinates';
import type { CalendarDate } from '../time/calendarDate';
import { isRamadan } from '../time/hijriDate';
import type { CalculationMethodName, CalculationSettings } from './prayerTypes';

export interface PrayerCalculationInput extends Coordinates, CalculationSettings {
  date: CalendarDate;
  timeZone: string;
  hijriOffsetDays?: number;
}

/** Beyond this latitude, astronomical twilight can last all night in summer. */
const HIGH_LATITUDE_DEGREES = 48;
const UMM_AL_QURA_RAMADAN_ISHA_MINUTES = 120;
/** Diyanet's tables north of 45° fit an Isha angle of 16°, against 17° in Türkiye. */
const DIYANET_NORTHERN_ISHA = { minLatitude: 45, angle: 16 };

const ADHAN_HIGH_LATITUDE_RULES = {
  twilightAngle: HighLatitudeRule.TwilightAngle,
  seventhOfTheNight: HighLatitudeRule.SeventhOfTheNight,
  middleOfTheNight: HighLatitudeRule.MiddleOfTheNight,
};

function createMethodParameters(method: CalculationMethodName): CalculationParameters {
  if (method !== 'Malaysia') {
    return CalculationMethod[method]();
  }
  const parameters = new CalculationParameters('Other', 18, 18);
  parameters.methodAdjustments = { fajr: 2, sunrise: 0, dhuhr: 2, asr: 2, maghrib: 2, isha: 2 };
  return parameters;
}

export function createCalculationParameters(input: PrayerCalculationInput): CalculationParameters {
  const { highLatitudeRule = 'automatic' } = input;
  const automaticRule =
    Math.abs(input.latitude) > HIGH_LATITUDE_DEGREES ? 'twilightAngle' : 'middleOfTheNight';

  const parameters = createMethodParameters(input.method);
  parameters.madhab = input.asrSchool === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.highLatitudeRule =
    ADHAN_HIGH_LATITUDE_RULES[highLatitudeRule === 'automatic' ? automaticRule : highLatitudeRule];
  if (input.method === 'UmmAlQura' && isRamadan(input.date, input.hijriOffsetDays)) {
    parameters.ishaInterval = UMM_AL_QURA_RAMADAN_ISHA_MINUTES;
  }
  if (input.method === 'Turkey' && input.latitude > DIYANET_NORTHERN_ISHA.minLatitude) {
    parameters.ishaAngle = DIYANET_NORTHERN_ISHA.angle;
  }
  return parameters;
}
