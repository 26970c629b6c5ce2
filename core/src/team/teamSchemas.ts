import * as z from 'zod';
import { createTextSchema, emailSchema, idSchema, pageQuerySchema } from '../api/commonSchemas';
import { ROLES } from '../organizations/organizationTypes';
import {
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  normalizeInvitationCode,
} from './invitationCode';

const CODE_PATTERN = new RegExp(`^[${INVITATION_CODE_ALPHABET}]{${INVITATION_CODE_LENGTH}}$`);

/** A null `email` creates a shareable code. */
export const invitationSchema = z.object({ role: z.enum(ROLES), email: emailSchema.nullable() });
export type InvitationInput = z.infer<typeof invitationSchema>;

export const invitationCodeSchema = z.object({
  code: z
    .string()
    .max(500)
    .transform(normalizeInvitationCode)
    .pipe(z.string().regex(CODE_PATTERN, 'invalidInvitationCode')),
});

export const invitationParamsSchema = z.object({ invitationId: idSchema });

export const memberRoleParamsSchema = z.object({ userId: idSchema, role: z.enum(ROLES) });

export const teamMemberQuerySchema = pageQuerySchema.extend({
  role: z.enum(ROLES).optional(),
  query: createTextSchema(100).default(''),
});
