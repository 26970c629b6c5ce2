import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Page } from '@riwaq/core';
import type { AxiosRequestConfig } from 'axios';
import { toApiError, type ApiError } from './apiError';
import type { HttpClient } from './httpClient';

const sendQuery: BaseQueryFn<string | AxiosRequestConfig, unknown, ApiError> = async (
  request,
  { extra },
) => {
  const { httpClient } = extra as { httpClient: HttpClient };
  try {
    return {
      data: await httpClient.sendRequest(typeof request === 'string' ? { url: request } : request),
    };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Each area adds its tag types with enhanceEndpoints and its endpoints with injectEndpoints. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  tagTypes: [] as string[],
  endpoints: () => ({}),
  refetchOnMountOrArgChange: 30,
  refetchOnReconnect: true,
});

/** The `infiniteQueryOptions` of any route that returns a Page. */
export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};
