import {
  buildPath,
  ORGANIZATION_PATHS,
  translateUnnamedMosque,
  type DateRange,
  type OrganizationDetail,
  type PrayerTimetable,
} from '@riwaq/core';
import { getLanguage } from '../hooks/useLanguage';
import { baseApi } from './baseApi';

/** Any write to an organization's profile or prayer times invalidates `Organization`. */
export const organizationsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Organization'] })
  .injectEndpoints({
    endpoints: build => ({
      getOrganization: build.query<OrganizationDetail, string>({
        query: organizationId => buildPath(ORGANIZATION_PATHS.detail, { organizationId }),
        transformResponse: (organization: OrganizationDetail) =>
          translateUnnamedMosque(organization, getLanguage()),
        providesTags: ['Organization'],
      }),
      getPrayerTimetable: build.query<PrayerTimetable, DateRange & { organizationId: string }>({
        query: ({ organizationId, ...params }) => ({
          url: buildPath(ORGANIZATION_PATHS.prayerTimetable, { organizationId }),
          params,
        }),
        providesTags: ['Organization'],
      }),
    }),
  });

export const { useGetOrganizationQuery, useGetPrayerTimetableQuery } = organizationsApi;
