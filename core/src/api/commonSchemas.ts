import * as z from 'zod';
import { removeInvisibleCharacters } from '../locale/removeInvisibleCharacters';
import { toLatinDigits } from '../locale/toLatinDigits';
import { isValidTimeZone } from '../time/zonedTime';

/** In lower case, as PostgreSQL returns it, so that two ids compare correctly as strings. */
export const idSchema = z.uuid('required').toLowerCase();

/** The bounds are those of the Umm al-Qura table behind Hijri dates. */
export const calendarDateSchema = z.iso
  .date({ error: 'invalidDate', abort: true })
  .refine(date => date >= '1925-01-01' && date <= '2075-12-31', {
    error: 'invalidDate',
    abort: true,
  });

export const wallClockTimeSchema = z.iso.time({ precision: -1, error: 'invalidTime', abort: true });

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'invalidDate', abort: true })
  .refine(instant => calendarDateSchema.safeParse(instant.slice(0, 10)).success, 'invalidDate');

export const timeZoneSchema = z.string().max(64).refine(isValidTimeZone, 'invalid');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Trimmed text that may be empty. PostgreSQL cannot store U+0000 or an unpaired surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !/[\0\uD800-\uDFFF]/u.test(text), 'invalid');
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'required');
}

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('invalidEmail'));

/** At least five digits, with the usual separators. */
const PHONE_PATTERN = /^(?=(\D*\d){5})[\d\s+().,/-]+$/;

/** Stays text, so a leading zero or plus sign survives. May be empty. */
export const phoneSchema = createTextSchema(40)
  // A number that is copied from a phone's contacts can carry direction marks.
  .transform(text => toLatinDigits(removeInvisibleCharacters(text)))
  .refine(phone => phone === '' || PHONE_PATTERN.test(phone), 'invalidPhone');

export const organizationParamsSchema = z.object({ organizationId: idSchema });

export const pageQuerySchema = z.object({ cursor: z.string().max(1000).optional() });
