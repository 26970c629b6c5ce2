import * as z from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  idSchema,
  wallClockTimeSchema,
} from '../api/commonSchemas';
import {
  ASR_SCHOOLS,
  CALCULATION_METHODS,
  DAILY_TIMES,
  HIGH_LATITUDE_RULES,
  mapPrayers,
  PRAYERS,
  type DailyTime,
} from '../prayer/prayerTypes';
import { MAX_SPREADSHEET_ROW_COUNT } from '../spreadsheets/spreadsheetApi';
import type { WallClockTime } from '../time/wallClockTime';
import { listPrayerDayProblems } from './dayProblems';
import { parseTimeText } from './parseTimeText';
import {
  MAX_CALCULATION_OFFSET_MINUTES,
  MAX_JUMUAH_SESSION_COUNT,
  MAX_SPECIAL_PRAYER_SESSION_COUNT,
} from './timetableApi';

/** A spreadsheet without a header row can hold one more day. */
const MAX_DAY_COUNT = MAX_SPREADSHEET_ROW_COUNT + 1;
const END_BEFORE_START = { error: 'endBeforeStart', path: ['endDate'] };

const optionalTimeSchema = wallClockTimeSchema.nullable();

const enteredDaySchema = z
  .object({
    date: calendarDateSchema,
    sunrise: optionalTimeSchema,
    ...mapPrayers(() => z.object({ adhan: optionalTimeSchema, iqamah: optionalTimeSchema })),
  })
  .superRefine((day, context) => {
    for (const { kind, field } of listPrayerDayProblems(day)) {
      context.addIssue({ code: 'custom', message: kind, path: field.split('.') });
    }
  });

export const enteredDaysSchema = z
  .array(enteredDaySchema)
  .max(MAX_DAY_COUNT)
  .refine(days => new Set(days.map(day => day.date)).size === days.length, 'invalid');

export const prayerDayChangesSchema = z.object({
  enteredDays: enteredDaysSchema,
  calculatedDates: z.array(calendarDateSchema).max(MAX_DAY_COUNT),
});

function createTimeTextSchema(name: DailyTime): z.ZodType<WallClockTime | null, string> {
  return z
    .string()
    .trim()
    .refine(text => text === '' || parseTimeText(text, name) !== null, 'invalidTimeText')
    .transform(text => parseTimeText(text, name));
}

/** The day form: each time as typed, where blank text clears it. */
export const typedDaySchema = z
  .object({
    date: z.string(),
    sunrise: createTimeTextSchema('sunrise'),
    ...mapPrayers(prayer =>
      z.object({ adhan: createTimeTextSchema(prayer), iqamah: createTimeTextSchema(prayer) }),
    ),
  })
  .pipe(enteredDaySchema);
export type TypedDay = z.input<typeof typedDaySchema>;

export const prayerSettingsSchema = z.object({
  calculation: z.object({
    method: z.enum(CALCULATION_METHODS),
    asrSchool: z.enum(ASR_SCHOOLS),
    highLatitudeRule: z.enum(HIGH_LATITUDE_RULES),
    offsetMinutes: z.partialRecord(
      z.enum(DAILY_TIMES),
      z.int().min(-MAX_CALCULATION_OFFSET_MINUTES).max(MAX_CALCULATION_OFFSET_MINUTES),
    ),
  }),
  hijriOffsetDays: z.int().min(-2).max(2),
});
export type PrayerSettingsInput = z.infer<typeof prayerSettingsSchema>;

export const iqamahRuleKeySchema = z.object({
  prayer: z.enum(PRAYERS),
  startDate: calendarDateSchema,
});

export const iqamahRuleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('fixed'), startDate: calendarDateSchema, time: wallClockTimeSchema }),
  z.object({
    kind: z.literal('offset'),
    startDate: calendarDateSchema,
    offsetMinutes: z.int().min(0).max(180),
    roundingMinutes: z.literal([5, 10, 15]).nullable(),
  }),
]);

function createSessionTimesSchema(maxCount: number): z.ZodArray<typeof wallClockTimeSchema> {
  return z
    .array(wallClockTimeSchema)
    .min(1)
    .max(maxCount)
    .superRefine((times, context) => {
      const repeatedIndex = times.findIndex((time, index) => times.indexOf(time) < index);
      if (repeatedIndex >= 0) {
        context.addIssue({ code: 'custom', message: 'repeatedSession', path: [repeatedIndex] });
      }
    });
}

export const jumuahScheduleKeySchema = z.object({ startDate: calendarDateSchema });

export const jumuahScheduleSchema = z
  .object({
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.nullable(),
    times: createSessionTimesSchema(MAX_JUMUAH_SESSION_COUNT),
  })
  .refine(({ startDate, endDate }) => endDate === null || startDate <= endDate, END_BEFORE_START);

export const specialPrayerKeySchema = z.object({ specialPrayerId: idSchema });

export const specialPrayerSchema = z
  .object({
    name: createRequiredTextSchema(60),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    times: createSessionTimesSchema(MAX_SPECIAL_PRAYER_SESSION_COUNT),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, END_BEFORE_START);
