import { API_BASE_PATH, AUTH_PATHS, TOKEN_TRANSPORT_HEADER, type SessionTokens } from '@riwaq/core';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { AppServices } from '../platform/appServices';
import { toApiError, type ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;
const UNAUTHENTICATED_ERROR: ApiError = { status: 401, code: 'UNAUTHENTICATED', details: {} };

export interface HttpClient {
  /** Resolves to the response body and rejects with an ApiError. */
  sendRequest<Body>(config: AxiosRequestConfig): Promise<Body>;
}

interface HttpClientOptions {
  services: Pick<AppServices, 'serverUrl' | 'httpAdapter' | 'tokenStorage' | 'instanceCoordinator'>;
  getUserId: () => string | null;
  onSessionExpired: () => void;
  onReachabilityChange: (isServerReachable: boolean) => void;
}

function isUnauthenticated(error: unknown): boolean {
  return toApiError(error).code === UNAUTHENTICATED_ERROR.code;
}

/** A request for a file also receives its JSON error body as a Blob. */
async function parseBlobErrorBody(error: unknown): Promise<never> {
  if (isAxiosError(error) && error.response?.data instanceof Blob) {
    error.response.data = await new Response(error.response.data).json().catch(() => undefined);
  }
  throw error;
}

export function createHttpClient({
  services,
  getUserId,
  onSessionExpired,
  onReachabilityChange,
}: HttpClientOptions): HttpClient {
  const { tokenStorage, instanceCoordinator } = services;
  const axiosInstance = axios.create({
    baseURL: services.serverUrl + API_BASE_PATH,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    paramsSerializer: { indexes: null },
    headers: { [TOKEN_TRANSPORT_HEADER]: tokenStorage.transport },
  });
  axiosInstance.interceptors.response.use(undefined, parseBlobErrorBody);
  let pendingRefresh: Promise<string> | undefined;

  async function sendOnce<Body>(config: AxiosRequestConfig, accessToken?: string): Promise<Body> {
    try {
      const headers = { ...config.headers, Authorization: accessToken && `Bearer ${accessToken}` };
      const response = await axiosInstance.request<Body>({ ...config, headers });
      onReachabilityChange(true);
      return response.data;
    } catch (error) {
      const apiError = toApiError(error);
      onReachabilityChange(apiError.code !== 'NETWORK_ERROR');
      throw apiError;
    }
  }

  async function requestNewTokens(userId: string): Promise<string> {
    try {
      const data = { refreshToken: (await tokenStorage.readTokens())?.refreshToken };
      const tokens = await sendOnce<SessionTokens>({
        method: 'POST',
        url: AUTH_PATHS.refresh,
        data,
      });
      // Another tab may have replaced the cookie, or the user may have signed out meanwhile.
      if (tokens.userId !== userId || getUserId() !== userId) {
        throw UNAUTHENTICATED_ERROR;
      }
      await tokenStorage.writeTokens(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (isUnauthenticated(error) && getUserId() === userId) {
        onSessionExpired();
      }
      throw error;
    }
  }

  /** Refreshes when the stored token is missing or is `rejectedToken`. Callers share one refresh. */
  async function getAccessToken(userId: string, rejectedToken?: string): Promise<string> {
    const tokens = await tokenStorage.readTokens();
    if (tokens?.userId === userId && tokens.accessToken !== rejectedToken) {
      return tokens.accessToken;
    }
    pendingRefresh ??= instanceCoordinator
      .runExclusive('tokenRefresh', () => requestNewTokens(userId))
      .finally(() => {
        pendingRefresh = undefined;
      });
    return pendingRefresh;
  }

  return {
    async sendRequest(config) {
      const userId = getUserId();
      if (!userId) {
        return sendOnce(config);
      }
      const accessToken = await getAccessToken(userId);
      try {
        return await sendOnce(config, accessToken);
      } catch (error) {
        if (!isUnauthenticated(error)) {
          throw error;
        }
        return sendOnce(config, await getAccessToken(userId, accessToken));
      }
    },
  };
}
