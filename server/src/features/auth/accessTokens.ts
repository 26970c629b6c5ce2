import { MILLISECONDS_PER_MINUTE } from '@riwaq/core';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { UnauthenticatedError } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import { hasSession } from './tokenQueries';

export interface Principal {
  userId: string;
  sessionId: string;
}

interface AccessTokenClaims {
  sub: string;
  sid: string;
  exp: number;
}

interface VerifiedToken {
  principal: Principal;
  recheckTimestamp: number;
}

type TokenContext = Pick<ServerContext, 'clock' | 'tokenSecret'>;

const ACCESS_TOKEN_LIFETIME_MS = 15 * MILLISECONDS_PER_MINUTE;
/** How long an access token can outlive a sign-out, a password change or its user's deletion. */
const SESSION_RECHECK_INTERVAL_MS = 30_000;

// Verifying a signature takes longer than most queries, and a client repeats one token.
const verifiedTokenCache = new LRUCache<string, VerifiedToken>({ max: 10_000 });

export function signAccessToken(
  { clock, tokenSecret }: TokenContext,
  { userId, sessionId }: Principal,
): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(new Date(clock.getNow().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(tokenSecret));
}

async function verifyClaims(
  { clock, tokenSecret }: TokenContext,
  accessToken: string,
): Promise<AccessTokenClaims> {
  try {
    const { payload } = await jwtVerify<AccessTokenClaims>(accessToken, Buffer.from(tokenSecret), {
      algorithms: ['HS256'],
      requiredClaims: ['sub', 'sid', 'exp'],
      currentDate: clock.getNow(),
    });
    return payload;
  } catch {
    throw new UnauthenticatedError();
  }
}

export async function verifyAccessToken(
  context: ServerContext,
  accessToken: string,
): Promise<Principal> {
  const timestamp = context.clock.getNow().getTime();
  const cacheKey = `${context.tokenSecret}:${accessToken}`;
  const cachedToken = verifiedTokenCache.get(cacheKey);
  if (cachedToken && timestamp < cachedToken.recheckTimestamp) {
    return cachedToken.principal;
  }

  const claims = await verifyClaims(context, accessToken);
  if (!(await hasSession(context.pool, claims.sid))) {
    throw new UnauthenticatedError();
  }
  const principal = { userId: claims.sub, sessionId: claims.sid };
  const recheckTimestamp = Math.min(claims.exp * 1000, timestamp + SESSION_RECHECK_INTERVAL_MS);
  verifiedTokenCache.set(cacheKey, { principal, recheckTimestamp });
  return principal;
}
