import type { ResetPasswordInput, SignInInput, SignUpInput } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { runInTransaction } from '../../database/queries';
import { BadRequestError, ConflictError, HttpError } from '../../http/httpErrors';
import { enqueueJob } from '../../jobs/jobQueue';
import type { ServerContext } from '../../serverContext';
import { sendAccountEmailJob } from './authJobs';
import { hashToken } from './opaqueTokens';
import { hashPassword, verifyPassword } from './passwords';
import { startSession, type IssuedTokens } from './sessionService';
import { consumeEmailToken, deleteUserSessions, type EmailTokenPurpose } from './tokenQueries';
import { findCredentials, insertUser, markEmailVerified, updatePasswordHash } from './userQueries';

export async function signUp(
  context: ServerContext,
  { password, ...profile }: SignUpInput,
): Promise<IssuedTokens> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(context.pool, async client => {
    const user = await insertUser(client, {
      ...profile,
      passwordHash,
      createdAt: context.clock.getNow(),
    });
    if (!user) {
      throw new ConflictError('EMAIL_ALREADY_REGISTERED');
    }
    await enqueueJob(client, sendAccountEmailJob, { email: user.email, purpose: 'verify_email' });
    return startSession(context, client, user.id);
  });
}

export async function signIn(
  context: ServerContext,
  { email, password }: SignInInput,
): Promise<IssuedTokens> {
  const credentials = await findCredentials(context.pool, email);
  const isPasswordValid = await verifyPassword(credentials?.passwordHash, password);
  if (!credentials || !isPasswordValid) {
    throw new HttpError(401, 'INVALID_CREDENTIALS', 'No account matches email and password');
  }
  return runInTransaction(context.pool, client =>
    startSession(context, client, credentials.userId),
  );
}

async function redeemEmailToken(
  { clock }: ServerContext,
  client: PoolClient,
  token: string,
  purpose: EmailTokenPurpose,
): Promise<string> {
  const consumedToken = await consumeEmailToken(client, hashToken(token), purpose, clock.getNow());
  if (!consumedToken) {
    throw new BadRequestError('LINK_EXPIRED');
  }
  return consumedToken.userId;
}

export function verifyEmail(context: ServerContext, token: string): Promise<void> {
  return runInTransaction(context.pool, async client => {
    await markEmailVerified(client, await redeemEmailToken(context, client, token, 'verify_email'));
  });
}

/** Ends every session of the user and starts a new one. The link also proves the address. */
export async function resetPassword(
  context: ServerContext,
  { token, password }: ResetPasswordInput,
): Promise<IssuedTokens> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(context.pool, async client => {
    const userId = await redeemEmailToken(context, client, token, 'reset_password');
    await updatePasswordHash(client, userId, passwordHash);
    await markEmailVerified(client, userId);
    await deleteUserSessions(client, userId);
    return startSession(context, client, userId);
  });
}
