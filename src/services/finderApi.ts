import {
  FINDER_PATHS,
  type FinderCount,
  type FinderResult,
  type FinderSearch,
  type Page,
} from '@riwaq/core';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

function toQueryParameters({ facilities, ...search }: FinderSearch): object {
  return { ...search, facilities: facilities?.join(',') };
}

const finderApi = baseApi.enhanceEndpoints({ addTagTypes: ['Organization'] }).injectEndpoints({
  endpoints: build => ({
    searchOrganizations: build.infiniteQuery<Page<FinderResult>, FinderSearch, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: FINDER_PATHS.search,
        params: { ...toQueryParameters(queryArg), cursor: pageParam },
      }),
      providesTags: ['Organization'],
    }),
    countOrganizations: build.query<FinderCount, FinderSearch>({
      query: search => ({ url: FINDER_PATHS.count, params: toQueryParameters(search) }),
      providesTags: ['Organization'],
    }),
  }),
});

export const { useSearchOrganizationsInfiniteQuery, useCountOrganizationsQuery } = finderApi;
