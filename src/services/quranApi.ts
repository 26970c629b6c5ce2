import type { QuranText } from '@riwaq/core';
import { toApiError } from './apiError';
import { baseApi } from './baseApi';

const quranApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Loads the bundled text on first use. It is a query so that QueryView can show its states. */
    getQuranText: build.query<QuranText, void>({
      async queryFn() {
        try {
          return { data: (await import('../assets/quran/quranText.json')).default };
        } catch (error) {
          return { error: toApiError(error) };
        }
      },
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const { useGetQuranTextQuery } = quranApi;
