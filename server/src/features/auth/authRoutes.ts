import {
  AUTH_PATHS,
  forgotPasswordSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
  verifyEmailSchema,
} from '@riwaq/core';
import cookieParser from 'cookie-parser';
import type { RequestHandler, Router } from 'express';
import { requireUserRecord } from '../../http/authorization';
import { UnauthenticatedError } from '../../http/httpErrors';
import { createRateLimiter } from '../../http/rateLimiter';
import { enqueueJob } from '../../jobs/jobQueue';
import type { ServerContext } from '../../serverContext';
import { sendAccountEmailJob } from './authJobs';
import { resetPassword, signIn, signUp, verifyEmail } from './authService';
import { hashToken } from './opaqueTokens';
import { refreshSession } from './sessionService';
import { deleteSessionByToken } from './tokenQueries';
import { clearRefreshCookie, readRefreshToken, sendTokens } from './tokenTransport';

// The address limit is generous because a whole congregation shares the mosque's Wi-Fi address.
const ADDRESS_LIMIT = { name: 'auth_by_address', maxCount: 2000, windowMinutes: 15 };
const SIGN_IN_LIMIT = { name: 'sign_in_by_account', maxCount: 10, windowMinutes: 15 };
const EMAIL_LIMIT = { name: 'email_by_account', maxCount: 5, windowMinutes: 60 };

export function registerAuthRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;
  const addressLimiter = createRateLimiter(pool, ADDRESS_LIMIT);
  const signInLimiter = createRateLimiter(pool, SIGN_IN_LIMIT);
  const emailLimiter = createRateLimiter(pool, EMAIL_LIMIT);

  const limitByAddress: RequestHandler = async (request, _response, next) => {
    await addressLimiter.consumeAttempt(String(request.ip));
    next();
  };

  router.post(AUTH_PATHS.signUp, limitByAddress, async (request, response) => {
    const tokens = await signUp(context, signUpSchema.parse(request.body));
    sendTokens(request, response.status(201), tokens);
  });

  router.post(AUTH_PATHS.signIn, limitByAddress, async (request, response) => {
    const input = signInSchema.parse(request.body);
    await signInLimiter.consumeAttempt(input.email);
    const tokens = await signIn(context, input);
    await signInLimiter.resetAttempts(input.email);
    sendTokens(request, response, tokens);
  });

  router.post(AUTH_PATHS.refresh, cookieParser(), async (request, response) => {
    const refreshToken = readRefreshToken(request);
    if (!refreshToken) {
      throw new UnauthenticatedError();
    }
    sendTokens(request, response, await refreshSession(context, refreshToken));
  });

  router.post(AUTH_PATHS.signOut, cookieParser(), async (request, response) => {
    const refreshToken = readRefreshToken(request);
    if (refreshToken) {
      await deleteSessionByToken(pool, hashToken(refreshToken));
    }
    clearRefreshCookie(response);
    response.sendStatus(204);
  });

  router.post(AUTH_PATHS.verificationEmail, async (request, response) => {
    const { email } = await requireUserRecord(context, request);
    await emailLimiter.consumeAttempt(email);
    await enqueueJob(pool, sendAccountEmailJob, { email, purpose: 'verify_email' });
    response.sendStatus(204);
  });

  router.post(AUTH_PATHS.verifyEmail, limitByAddress, async (request, response) => {
    await verifyEmail(context, verifyEmailSchema.parse(request.body).token);
    response.sendStatus(204);
  });

  router.post(AUTH_PATHS.forgotPassword, limitByAddress, async (request, response) => {
    const { email } = forgotPasswordSchema.parse(request.body);
    await emailLimiter.consumeAttempt(email);
    await enqueueJob(pool, sendAccountEmailJob, { email, purpose: 'reset_password' });
    response.sendStatus(204);
  });

  router.post(AUTH_PATHS.resetPassword, limitByAddress, async (request, response) => {
    const tokens = await resetPassword(context, resetPasswordSchema.parse(request.body));
    sendTokens(request, response, tokens);
  });
}
