import {
  buildPath,
  ONBOARDING_PATHS,
  type ListingRequest,
  type ListingRequestInput,
  type ListingRequestKind,
  type OrganizationRegistration,
} from '@riwaq/core';
import { baseApi } from './baseApi';

type RequestKey = { organizationId: string; kind: ListingRequestKind };

const onboardingApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Listing', 'CurrentUser'] })
  .injectEndpoints({
    endpoints: build => ({
      listOwnListingRequests: build.query<ListingRequest[], void>({
        query: () => ONBOARDING_PATHS.ownRequests,
        providesTags: ['Listing'],
      }),
      registerOrganization: build.mutation<
        void,
        OrganizationRegistration & { organizationId: string }
      >({
        query: ({ organizationId, ...data }) => ({
          method: 'PUT',
          url: buildPath(ONBOARDING_PATHS.newOrganization, { organizationId }),
          data,
        }),
        invalidatesTags: ['Listing'],
      }),
      submitListingRequest: build.mutation<void, RequestKey & ListingRequestInput>({
        query: ({ organizationId, kind, ...data }) => ({
          method: 'PUT',
          url: buildPath(ONBOARDING_PATHS[kind], { organizationId }),
          data,
        }),
        invalidatesTags: ['Listing'],
      }),
      withdrawListingRequest: build.mutation<void, RequestKey>({
        query: ({ organizationId, kind }) => ({
          method: 'DELETE',
          url: buildPath(ONBOARDING_PATHS[kind], { organizationId }),
        }),
        invalidatesTags: ['Listing', 'CurrentUser'],
      }),
    }),
  });

export const {
  useListOwnListingRequestsQuery,
  useRegisterOrganizationMutation,
  useSubmitListingRequestMutation,
  useWithdrawListingRequestMutation,
} = onboardingApi;
