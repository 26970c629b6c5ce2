import type { QuranText } from '@riwaq/core';
import { QURAN_FONT_FAMILY } from '../constants/theme';
import type { ThunkDependencies } from '../store/storeTypes';
import { toApiError } from './apiError';
import { baseApi } from './baseApi';

const quranApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Loads the bundled text on first use. It is a query so that QueryView can show its states. */
    getQuranText: build.query<QuranText, void>({
      async queryFn(_argument, { extra }) {
        const { fontLoader } = (extra as ThunkDependencies).services;
        try {
          const [textModule] = await Promise.all([
            import('../assets/quran/quranText.json'),
            // A font that arrived later would resize the rows after the reader had scrolled.
            fontLoader.loadFont(QURAN_FONT_FAMILY),
          ]);
          return { data: textModule.default };
        } catch (error) {
          return { error: toApiError(error) };
        }
      },
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const { useGetQuranTextQuery } = quranApi;
