import * as z from 'zod';
import { emailSchema } from '../api/commonSchemas';
import { currentPasswordSchema, newPasswordSchema, personNameSchema } from '../auth/authSchemas';
import { LANGUAGES } from '../locale/language';

export const changeNameSchema = z.object({ name: personNameSchema });

export const changeLanguageSchema = z.object({ language: z.enum(LANGUAGES) });

export const changeEmailSchema = z.object({
  email: emailSchema,
  currentPassword: currentPasswordSchema,
});
export type ChangeEmailInput = z.output<typeof changeEmailSchema>;

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordInput = z.output<typeof changePasswordSchema>;

export const deleteAccountSchema = z.object({ currentPassword: currentPasswordSchema });
