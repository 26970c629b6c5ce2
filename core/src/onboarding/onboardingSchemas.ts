import * as z from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
} from '../api/commonSchemas';
import { ORGANIZATION_TYPES } from '../organizations/organizationTypes';
import { organizationProfileSchema } from '../profile/profileSchemas';
import { LISTING_REQUEST_KINDS } from './onboardingApi';

export const listingRequestSchema = z.object({
  applicantTitle: createRequiredTextSchema(80),
  evidence: createRequiredTextSchema(1000),
});
export type ListingRequestInput = z.infer<typeof listingRequestSchema>;

export const organizationRegistrationSchema = organizationProfileSchema
  .pick({ name: true, address: true, position: true, timeZone: true })
  .extend({ type: z.enum(ORGANIZATION_TYPES), ...listingRequestSchema.shape });
export type OrganizationRegistration = z.infer<typeof organizationRegistrationSchema>;

export const operatorReasonSchema = z.object({ reason: createRequiredTextSchema(500) });

export const listingDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved') }),
  operatorReasonSchema.extend({ status: z.literal('rejected') }),
]);
export type ListingDecision = z.infer<typeof listingDecisionSchema>;

export const listingStatusChangeSchema = z.discriminatedUnion('listingStatus', [
  z.object({ listingStatus: z.literal('listed') }),
  operatorReasonSchema.extend({ listingStatus: z.literal('unlisted') }),
]);
export type ListingStatusChange = z.infer<typeof listingStatusChangeSchema>;

export const listingRequestParamsSchema = z.object({ requestId: idSchema });

export const listingRequestQuerySchema = pageQuerySchema.extend({
  kind: z.enum(LISTING_REQUEST_KINDS),
});

export const listingSearchSchema = pageQuerySchema.extend({
  query: createTextSchema(100).default(''),
  listingStatus: z.enum(['pending', 'listed', 'unlisted']).optional(),
});
