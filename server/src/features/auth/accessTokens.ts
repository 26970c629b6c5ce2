import { MILLISECONDS_PER_MINUTE } from '@riwaq/core';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { UnauthenticatedError } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';

export interface Principal {
  userId: string;
  sessionId: string;
}

interface AccessTokenClaims {
  sub: string;
  sid: string;
  exp: number;
}

type TokenContext = Pick<ServerContext, 'clock' | 'tokenSecret'>;

const ACCESS_TOKEN_LIFETIME_MS = 15 * MILLISECONDS_PER_MINUTE;

// Verifying a signature takes longer than most queries, and a client repeats one token.
const verifiedClaimsCache = new LRUCache<string, AccessTokenClaims>({ max: 10_000 });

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
  context: TokenContext,
  accessToken: string,
): Promise<Principal> {
  const cacheKey = `${context.tokenSecret}:${accessToken}`;
  let claims = verifiedClaimsCache.get(cacheKey);
  if (!claims || claims.exp * 1000 <= context.clock.getNow().getTime()) {
    claims = await verifyClaims(context, accessToken);
    verifiedClaimsCache.set(cacheKey, claims);
  }
  return { userId: claims.sub, sessionId: claims.sid };
}
