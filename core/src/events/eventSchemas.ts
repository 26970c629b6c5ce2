import * as z from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  wallClockTimeSchema,
} from '../api/commonSchemas';
import { countDaysBetween } from '../time/calendarDate';
import { EVENT_MARK_KINDS, EVENT_PERIODS, EVENT_SCOPES } from './eventApi';

const MAX_DURATION_DAYS = 31;
const MAX_SERIES_DAYS = 366;

export const eventScopeSchema = z.object({ scope: z.enum(EVENT_SCOPES).default('occurrence') });

export const eventSchema = eventScopeSchema
  .extend({
    title: createRequiredTextSchema(120),
    description: createTextSchema(2000),
    venue: createTextSchema(160),
    /** Null for an event at the organization's own address. */
    position: z.object({ latitude: latitudeSchema, longitude: longitudeSchema }).nullable(),
    startDate: calendarDateSchema,
    startTime: wallClockTimeSchema,
    /** Null when the event ends on `startDate`. */
    endDate: calendarDateSchema.nullable(),
    endTime: wallClockTimeSchema,
    /** `isWeekly` and `repeatUntilDate` apply to a new event, and `scope` to an existing one. */
    isWeekly: z.boolean(),
    repeatUntilDate: calendarDateSchema.nullable(),
  })
  .superRefine((event, context) => {
    const addIssue = (field: keyof typeof event, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const durationDays = countDaysBetween(event.startDate, event.endDate ?? event.startDate);
    const seriesDays = countDaysBetween(event.startDate, event.repeatUntilDate ?? event.startDate);

    if (durationDays < 0) {
      addIssue('endDate', 'endBeforeStart');
    }
    if (durationDays === 0 && event.endTime <= event.startTime) {
      addIssue('endTime', 'eventEndNotAfterStart');
    }
    if (durationDays > (event.isWeekly ? 6 : MAX_DURATION_DAYS)) {
      addIssue('endDate', 'rangeTooLong');
    }
    if (event.isWeekly && (seriesDays < 7 || seriesDays > MAX_SERIES_DAYS)) {
      addIssue('repeatUntilDate', 'eventSeriesLength');
    }
    if (event.position && !event.venue) {
      addIssue('venue', 'required');
    }
  });
export type EventInput = z.infer<typeof eventSchema>;
export type EventFormValues = z.input<typeof eventSchema>;

export const eventParamsSchema = z.object({ eventId: idSchema });
export const eventMarkParamsSchema = eventParamsSchema.extend({ kind: z.enum(EVENT_MARK_KINDS) });

export const nearbyEventsQuerySchema = pageQuerySchema.extend({
  latitude: z.coerce.number().pipe(latitudeSchema),
  longitude: z.coerce.number().pipe(longitudeSchema),
  radiusKm: z.coerce.number().positive().max(50),
});

export const todayEventsQuerySchema = nearbyEventsQuerySchema
  .omit({ radiusKm: true })
  .partial()
  .refine(query => (query.latitude === undefined) === (query.longitude === undefined), {
    error: 'required',
    path: ['longitude'],
  });

export const managedEventsQuerySchema = pageQuerySchema.extend({
  period: z.enum(EVENT_PERIODS).default('upcoming'),
  searchText: createTextSchema(100).default(''),
});
