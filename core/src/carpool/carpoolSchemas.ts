import * as z from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  phoneSchema,
  wallClockTimeSchema,
} from '../api/commonSchemas';
import { CARPOOL_DECISIONS, CARPOOL_DIRECTIONS, MAX_CARPOOL_SEAT_COUNT } from './carpoolApi';

export const carpoolOfferSchema = z.object({
  seatCount: z.int().min(1).max(MAX_CARPOOL_SEAT_COUNT),
  note: createTextSchema(300),
  phone: phoneSchema,
});
export type CarpoolOfferInput = z.infer<typeof carpoolOfferSchema>;

export const carpoolListingSchema = carpoolOfferSchema.extend({
  direction: z.enum(CARPOOL_DIRECTIONS),
  organizationId: idSchema,
  eventId: idSchema.nullable(),
  origin: createRequiredTextSchema(100),
  /** In the organization's time zone. */
  departureDate: calendarDateSchema,
  departureTime: wallClockTimeSchema,
});
export type CarpoolListingInput = z.infer<typeof carpoolListingSchema>;

export const carpoolDecisionSchema = z.object({ status: z.enum(CARPOOL_DECISIONS) });

export const carpoolListingParamsSchema = z.object({ listingId: idSchema });
export const carpoolOfferParamsSchema = carpoolListingParamsSchema.extend({ offerId: idSchema });

export const carpoolListQuerySchema = pageQuerySchema.extend({
  eventId: idSchema.optional(),
  organizationId: idSchema.optional(),
  direction: z.enum(CARPOOL_DIRECTIONS).optional(),
  isOwn: z.stringbool().optional(),
});
