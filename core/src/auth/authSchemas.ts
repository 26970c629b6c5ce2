import * as z from 'zod';
import { createRequiredTextSchema, emailSchema } from '../api/commonSchemas';
import { LANGUAGES } from '../locale/language';

const MAX_PASSWORD_LENGTH = 200;
const opaqueTokenSchema = z.string().min(1).max(200);

export const personNameSchema = createRequiredTextSchema(100);
export const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);
export const currentPasswordSchema = z.string().min(1, 'required').max(MAX_PASSWORD_LENGTH);

export const signUpSchema = z.object({
  name: personNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  language: z.enum(LANGUAGES).default('en'),
});
export type SignUpInput = z.output<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type SignInInput = z.output<typeof signInSchema>;

export const refreshTokenSchema = z.object({ refreshToken: opaqueTokenSchema.optional() });
export const verifyEmailSchema = z.object({ token: opaqueTokenSchema });
export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  token: opaqueTokenSchema,
  password: newPasswordSchema,
});
export type ResetPasswordInput = z.output<typeof resetPasswordSchema>;
