import {
  FINDER_PATHS,
  translateUnnamedMosque,
  type FinderCount,
  type FinderResult,
  type FinderSearch,
  type Page,
} from '@riwaq/core';
import { getLanguage } from '../hooks/useLanguage';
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
      transformResponse: (page: Page<FinderResult>) => ({
        ...page,
        items: page.items.map(item => translateUnnamedMosque(item, getLanguage())),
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
