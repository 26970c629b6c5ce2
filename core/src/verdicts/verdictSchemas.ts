import * as z from 'zod';
import { createRequiredTextSchema, createTextSchema, pageQuerySchema } from '../api/commonSchemas';
import { MAX_VERDICT_LENGTH, VERDICT_STATUSES } from './verdictApi';

export const verdictSchema = z.object({ text: createRequiredTextSchema(MAX_VERDICT_LENGTH) });
export type VerdictInput = z.infer<typeof verdictSchema>;

/** `text` is what the admin read, so that a later edit cannot be approved unread. */
export const verdictDecisionSchema = verdictSchema.extend({
  status: z.enum(['approved', 'rejected']),
  note: createTextSchema(500),
});
export type VerdictDecision = z.infer<typeof verdictDecisionSchema>;

export const verdictListQuerySchema = pageQuerySchema.extend({
  status: z.enum(VERDICT_STATUSES).default('pending'),
});
