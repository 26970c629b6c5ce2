import { MILLISECONDS_PER_DAY, type SessionTokens } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { runInTransaction } from '../../database/queries';
import { UnauthenticatedError } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import { signAccessToken, type Principal } from './accessTokens';
import { generateToken, hashToken } from './opaqueTokens';
import {
  deleteRefreshTokensBefore,
  extendSession,
  insertRefreshToken,
  insertSession,
} from './tokenQueries';

export type IssuedTokens = Required<SessionTokens>;

export const SESSION_IDLE_TIMEOUT_MS = 180 * MILLISECONDS_PER_DAY;

function getSessionExpiry({ clock }: ServerContext): Date {
  return new Date(clock.getNow().getTime() + SESSION_IDLE_TIMEOUT_MS);
}

async function issueTokens(
  context: ServerContext,
  client: PoolClient,
  principal: Principal,
  generation: number,
): Promise<IssuedTokens> {
  const refreshToken = generateToken();
  await insertRefreshToken(client, hashToken(refreshToken), principal.sessionId, generation);
  return {
    userId: principal.userId,
    accessToken: await signAccessToken(context, principal),
    refreshToken,
  };
}

export async function startSession(
  context: ServerContext,
  client: PoolClient,
  userId: string,
): Promise<IssuedTokens> {
  const principal = await insertSession(client, userId, getSessionExpiry(context));
  return issueTokens(context, client, principal, 0);
}

/**
 * Rotates `refreshToken`. It stays valid until a successor is used, so a client that never
 * received the response can present it again.
 */
export function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<IssuedTokens> {
  return runInTransaction(context.pool, async client => {
    const session = await extendSession(
      client,
      hashToken(refreshToken),
      context.clock.getNow(),
      getSessionExpiry(context),
    );
    if (!session) {
      throw new UnauthenticatedError();
    }
    await deleteRefreshTokensBefore(client, session.sessionId, session.generation);
    return issueTokens(context, client, session, session.generation + 1);
  });
}
