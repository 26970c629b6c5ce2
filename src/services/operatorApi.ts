import {
  buildPath,
  OPERATOR_PATHS,
  type ListingDecision,
  type ListingRequest,
  type ListingRequestKind,
  type ListingStatus,
  type ListingStatusChange,
  type OrganizationListing,
  type Page,
  type ReviewCounts,
} from '@riwaq/core';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

type ListingFilter = { query: string; listingStatus?: ListingStatus };

const LISTING_TAGS = ['Listing', 'Organization', 'CurrentUser'];

const operatorApi = baseApi
  .enhanceEndpoints({ addTagTypes: [...LISTING_TAGS, 'ReportedPost'] })
  .injectEndpoints({
    endpoints: build => ({
      getReviewCounts: build.query<ReviewCounts, void>({
        query: () => OPERATOR_PATHS.requestCounts,
        providesTags: ['Listing', 'ReportedPost'],
      }),
      listPendingListingRequests: build.infiniteQuery<
        Page<ListingRequest>,
        ListingRequestKind,
        string
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg: kind, pageParam: cursor }) => ({
          url: OPERATOR_PATHS.requests,
          params: { kind, cursor },
        }),
        providesTags: ['Listing'],
      }),
      decideListingRequest: build.mutation<void, ListingDecision & { requestId: string }>({
        query: ({ requestId, ...data }) => ({
          method: 'PUT',
          url: buildPath(OPERATOR_PATHS.decision, { requestId }),
          data,
        }),
        invalidatesTags: LISTING_TAGS,
      }),
      searchOrganizationListings: build.infiniteQuery<
        Page<OrganizationListing>,
        ListingFilter,
        string
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg: filter, pageParam: cursor }) => ({
          url: OPERATOR_PATHS.listings,
          params: { ...filter, cursor },
        }),
        providesTags: ['Listing'],
      }),
      changeListingStatus: build.mutation<void, ListingStatusChange & { organizationId: string }>({
        query: ({ organizationId, ...data }) => ({
          method: 'PUT',
          url: buildPath(OPERATOR_PATHS.listingStatus, { organizationId }),
          data,
        }),
        invalidatesTags: LISTING_TAGS,
      }),
    }),
  });

export const {
  useGetReviewCountsQuery,
  useListPendingListingRequestsInfiniteQuery,
  useDecideListingRequestMutation,
  useSearchOrganizationListingsInfiniteQuery,
  useChangeListingStatusMutation,
} = operatorApi;
