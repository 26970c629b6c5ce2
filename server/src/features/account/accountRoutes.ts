import {
  ACCOUNT_PATHS,
  changeEmailSchema,
  changeLanguageSchema,
  changeNameSchema,
  changePasswordSchema,
  deleteAccountSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireUser } from '../../http/authorization';
import { InvalidFieldError, UnauthenticatedError } from '../../http/httpErrors';
import { createRateLimiter } from '../../http/rateLimiter';
import type { ServerContext } from '../../serverContext';
import { verifyPassword } from '../auth/passwords';
import { findPasswordHash, updateUserLanguage, updateUserName } from './accountQueries';
import {
  changeEmail,
  changePassword,
  deleteAccount,
  previewAccountDeletion,
} from './accountService';
import { getAccountExport } from './exportQueries';

const PASSWORD_LIMIT = { name: 'password_check_by_account', maxCount: 10, windowMinutes: 15 };
const EMAIL_CHANGE_LIMIT = { name: 'email_change_by_account', maxCount: 5, windowMinutes: 60 };
const EXPORT_LIMIT = { name: 'export_by_account', maxCount: 30, windowMinutes: 60 };

export function registerAccountRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;
  const passwordLimiter = createRateLimiter(pool, PASSWORD_LIMIT);
  const emailChangeLimiter = createRateLimiter(pool, EMAIL_CHANGE_LIMIT);
  const exportLimiter = createRateLimiter(pool, EXPORT_LIMIT);

  async function requireCurrentPassword(userId: string, currentPassword: string): Promise<void> {
    await passwordLimiter.consumeAttempt(userId);
    const passwordHash = await findPasswordHash(pool, userId);
    if (passwordHash === undefined) {
      throw new UnauthenticatedError();
    }
    if (!(await verifyPassword(passwordHash, currentPassword))) {
      throw new InvalidFieldError('currentPassword', 'incorrectPassword');
    }
    await passwordLimiter.resetAttempts(userId);
  }

  router.put(ACCOUNT_PATHS.name, async (request, response) => {
    const { userId } = await requireUser(context, request);
    await updateUserName(pool, userId, changeNameSchema.parse(request.body).name);
    response.sendStatus(204);
  });

  router.put(ACCOUNT_PATHS.language, async (request, response) => {
    const { userId } = await requireUser(context, request);
    await updateUserLanguage(pool, userId, changeLanguageSchema.parse(request.body).language);
    response.sendStatus(204);
  });

  router.put(ACCOUNT_PATHS.email, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { email, currentPassword } = changeEmailSchema.parse(request.body);
    await requireCurrentPassword(userId, currentPassword);
    await emailChangeLimiter.consumeAttempt(userId);
    await changeEmail(pool, userId, email);
    response.sendStatus(204);
  });

  router.put(ACCOUNT_PATHS.password, async (request, response) => {
    const principal = await requireUser(context, request);
    const { currentPassword, newPassword } = changePasswordSchema.parse(request.body);
    await requireCurrentPassword(principal.userId, currentPassword);
    await changePassword(pool, principal, newPassword);
    response.sendStatus(204);
  });

  router.get(ACCOUNT_PATHS.export, async (request, response) => {
    const { userId } = await requireUser(context, request);
    await exportLimiter.consumeAttempt(userId);
    response.json(await getAccountExport(pool, userId));
  });

  router.get(ACCOUNT_PATHS.deletion, async (request, response) => {
    const { userId } = await requireUser(context, request);
    response.json(await previewAccountDeletion(pool, userId));
  });

  router.post(ACCOUNT_PATHS.deletion, async (request, response) => {
    const { userId } = await requireUser(context, request);
    await requireCurrentPassword(userId, deleteAccountSchema.parse(request.body).currentPassword);
    await deleteAccount(pool, userId, clock.getNow());
    response.sendStatus(204);
  });
}
