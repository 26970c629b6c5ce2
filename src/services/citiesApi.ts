import { CITY_PATHS, type City, type Coordinates, type Language } from '@riwaq/core';
import { baseApi } from './baseApi';

const citiesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchCities: build.query<City[], { query: string; language: Language }>({
      query: params => ({ url: CITY_PATHS.search, params }),
    }),
    getNearestCity: build.query<City, Coordinates>({
      query: ({ latitude, longitude }) => ({
        url: CITY_PATHS.nearest,
        params: { latitude, longitude },
      }),
    }),
  }),
});

export const { useSearchCitiesQuery, useGetNearestCityQuery } = citiesApi;
