import * as z from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  organizationParamsSchema,
} from '../api/commonSchemas';
import { ROLES } from '../organizations/organizationTypes';
import { MESSAGE_CHANNELS, MESSAGE_TYPES } from './messageTypes';

export const messageParamsSchema = z.object({ messageId: idSchema });

export const inboxFiltersSchema = z.object({
  search: createTextSchema(100).optional(),
  senderId: idSchema.optional(),
  type: z.enum(MESSAGE_TYPES).optional(),
  isUnread: z.stringbool().optional(),
  sentFrom: instantSchema.optional(),
  sentBefore: instantSchema.optional(),
});
export type InboxFilters = z.output<typeof inboxFiltersSchema>;

/** `sentUntil` keeps a write that is replayed later from marking messages that arrived since. */
export const inboxReadSchema = z.object({ sentUntil: instantSchema });

export const inboxDateRangeSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine(range => range.startDate <= range.endDate, {
    path: ['endDate'],
    error: 'endBeforeStart',
  });

export const noticeSchema = z.object({
  audience: z.union(
    [
      z.enum(['followers', 'school_all']),
      z.templateLiteral(['role:', z.enum(ROLES)]),
      z.templateLiteral(['class:', idSchema]),
    ],
    'required',
  ),
  subject: createRequiredTextSchema(120),
  body: createRequiredTextSchema(5000),
  channels: z
    .array(z.enum(MESSAGE_CHANNELS))
    .max(MESSAGE_CHANNELS.length)
    .refine(channels => new Set(channels).size === channels.length, 'invalid'),
});
export type NoticeInput = z.output<typeof noticeSchema>;

export const pushTokenSchema = z.object({ token: z.string().regex(/^[\x20-\x7E]{1,2000}$/) });

export const notificationPreferenceParamsSchema = organizationParamsSchema.extend({
  channel: z.enum(MESSAGE_CHANNELS),
});
export const notificationPreferenceSchema = z.object({ isEnabled: z.boolean() });
