import {
  AUTH_PATHS,
  type ResetPasswordInput,
  type SessionTokens,
  type SignInInput,
  type SignUpInput,
} from '@riwaq/core';
import { waitUntilSliceIsStored } from '../store/persistence/startPersistence';
import { sessionRevoked, sessionStarted, signedOut } from '../store/sessionSlice';
import type { AppThunk } from '../store/storeTypes';
import { currentUserApi } from './currentUserApi';

// These are thunks, not RTK Query mutations, so that no password or token enters the store.

function postAuthRequest<Body = void>(url: string, data?: object): AppThunk<Promise<Body>> {
  return (_dispatch, _getState, { httpClient }) =>
    httpClient.sendRequest({ method: 'POST', url, data });
}

function startSession(url: string, credentials: object): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const tokens = await dispatch(postAuthRequest<SessionTokens>(url, credentials));
    await services.tokenStorage.writeTokens(tokens);
    dispatch(sessionStarted(tokens.userId));
    await waitUntilSliceIsStored(services, 'session');
  };
}

export function signIn(input: SignInInput): AppThunk {
  return startSession(AUTH_PATHS.signIn, input);
}

export function signUp(input: SignUpInput): AppThunk {
  return startSession(AUTH_PATHS.signUp, input);
}

export function resetPassword(input: ResetPasswordInput): AppThunk {
  return startSession(AUTH_PATHS.resetPassword, input);
}

export function requestPasswordReset(email: string): AppThunk {
  return postAuthRequest(AUTH_PATHS.forgotPassword, { email });
}

export function requestVerificationEmail(): AppThunk {
  return postAuthRequest(AUTH_PATHS.verificationEmail);
}

export function verifyEmail(token: string): AppThunk {
  return async dispatch => {
    await dispatch(postAuthRequest(AUTH_PATHS.verifyEmail, { token }));
    dispatch(currentUserApi.util.invalidateTags(['CurrentUser']));
  };
}

/** Revokes the refresh token of a signed-out user. After a failure the next sync tries again. */
export function revokePendingSession(): AppThunk {
  return async (dispatch, getState, { services: { tokenStorage } }) => {
    const isRevocationPending = (): boolean => getState().session.isRevocationPending;
    if (!isRevocationPending()) {
      return;
    }
    try {
      const tokens = await tokenStorage.readTokens();
      await dispatch(postAuthRequest(AUTH_PATHS.signOut, { refreshToken: tokens?.refreshToken }));
    } catch {
      return;
    }
    // A sign-in during the request has stored new tokens, which must stay.
    if (isRevocationPending()) {
      await tokenStorage.writeTokens(null);
      dispatch(sessionRevoked());
    }
  };
}

/** Works offline. Discards the user's unsent writes and cached data. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { writeQueue }) => {
    await writeQueue.discardAllWrites();
    dispatch(signedOut());
    await dispatch(revokePendingSession());
  };
}
