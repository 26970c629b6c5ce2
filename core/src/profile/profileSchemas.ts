import * as z from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  phoneSchema,
  timeZoneSchema,
} from '../api/commonSchemas';
import { FACILITY_KINDS } from '../organizations/organizationTypes';
import { parseMixlrUsername, parseYoutubeChannelId } from './mediaLinks';
import { MAX_FACILITY_COUNT, MAX_GALLERY_ITEM_COUNT, MAX_STAFF_MEMBER_COUNT } from './profileApi';

const URL_SCHEME_PATTERN = /^[a-z]+:/i;
// React Native's URL class accepts any text, so z.url() would reject nothing on a phone.
const WEBSITE_PATTERN = /^https?:\/\/[^\s/?#@:.]+(\.[^\s/?#@:.]+)+(:\d+)?([/?#]\S*)?$/i;

const websiteSchema = createTextSchema(200)
  .transform(text => (text === '' || URL_SCHEME_PATTERN.test(text) ? text : `https://${text}`))
  .refine(url => url === '' || WEBSITE_PATTERN.test(url), 'invalidWebsite');

export const organizationProfileSchema = z.object({
  name: createRequiredTextSchema(120),
  address: createRequiredTextSchema(200),
  phone: phoneSchema,
  website: websiteSchema,
  about: createTextSchema(10_000),
  position: z.object({ latitude: latitudeSchema, longitude: longitudeSchema }, 'positionRequired'),
  timeZone: timeZoneSchema,
});
export type OrganizationProfile = z.infer<typeof organizationProfileSchema>;

/** Converts a pasted link to the identifier that `parseLink` finds in it, and empty text to null. */
function createMediaLinkSchema(
  parseLink: (text: string) => string | null,
  messageKey: string,
): z.ZodType<string | null, string | null> {
  return createTextSchema(300)
    .refine(text => text === '' || parseLink(text) !== null, messageKey)
    .transform(parseLink)
    .nullable();
}

export const mediaLinksSchema = z.object({
  youtubeChannelId: createMediaLinkSchema(parseYoutubeChannelId, 'invalidYoutubeLink'),
  mixlrUsername: createMediaLinkSchema(parseMixlrUsername, 'invalidMixlrLink'),
});
export type MediaLinksInput = z.infer<typeof mediaLinksSchema>;

export const customFacilitySchema = z.object({ name: createRequiredTextSchema(40) });

const facilitySchema = z
  .object({ id: idSchema, kind: z.enum(FACILITY_KINDS), name: createTextSchema(40) })
  .refine(({ kind, name }) => kind !== 'other' || name !== '', {
    error: 'required',
    path: ['name'],
  });

export const facilityListSchema = z.object({
  facilities: z.array(facilitySchema).max(MAX_FACILITY_COUNT),
});

export const staffMemberSchema = z.object({
  name: createRequiredTextSchema(100),
  title: createRequiredTextSchema(80),
  biography: createTextSchema(2000),
});
export type StaffMemberInput = z.infer<typeof staffMemberSchema>;

export const galleryCaptionSchema = z.object({ caption: createTextSchema(200) });

export const profileItemParamsSchema = z.object({ itemId: idSchema });

export const profileItemOrderSchema = z.object({
  itemIds: z.array(idSchema).max(Math.max(MAX_STAFF_MEMBER_COUNT, MAX_GALLERY_ITEM_COUNT)),
});
