import { API_BASE_PATH, refreshTokenSchema, TOKEN_TRANSPORT_HEADER } from '@riwaq/core';
import type { CookieOptions, Request, Response } from 'express';
import { SESSION_IDLE_TIMEOUT_MS, type IssuedTokens } from './sessionService';

const COOKIE_NAME = 'refreshToken';
const COOKIE_OPTIONS: CookieOptions = {
  httpOnly: true,
  secure: true,
  sameSite: 'strict',
  path: `${API_BASE_PATH}/auth`,
};

/** A cross-site form cannot set this header, so requiring it also prevents request forgery. */
function usesCookieTransport(request: Request): boolean {
  return request.get(TOKEN_TRANSPORT_HEADER) === 'cookie';
}

export function readRefreshToken(request: Request): string | undefined {
  const source: unknown = usesCookieTransport(request) ? request.cookies : request.body;
  return refreshTokenSchema.parse(source ?? {}).refreshToken;
}

export function sendTokens(request: Request, response: Response, tokens: IssuedTokens): void {
  if (usesCookieTransport(request)) {
    const { refreshToken, ...body } = tokens;
    response
      .cookie(COOKIE_NAME, refreshToken, { ...COOKIE_OPTIONS, maxAge: SESSION_IDLE_TIMEOUT_MS })
      .json(body);
  } else {
    response.json(tokens);
  }
}

export function clearRefreshCookie(response: Response): void {
  response.clearCookie(COOKIE_NAME, COOKIE_OPTIONS);
}
