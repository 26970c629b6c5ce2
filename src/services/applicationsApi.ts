import {
  APPLICATION_PATHS,
  buildPath,
  type Application,
  type ApplicationDecision,
  type ApplicationInput,
  type ApplicationPage,
  type ApplicationStatus,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

type ApplicationKey = { organizationId: string; applicationId: string };

const applicationsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Application', 'School', 'Student'] })
  .injectEndpoints({
    endpoints: build => ({
      listApplications: build.infiniteQuery<
        ApplicationPage,
        { organizationId: string; status: ApplicationStatus },
        string
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg: { status, ...key }, pageParam: cursor }) => ({
          url: buildPath(APPLICATION_PATHS.applications, key),
          params: { status, cursor },
        }),
        providesTags: ['Application'],
      }),
      getOwnApplications: build.query<Application[], void>({
        query: () => APPLICATION_PATHS.ownApplications,
        providesTags: ['Application'],
      }),
    }),
  });

export const { useListApplicationsInfiniteQuery, useGetOwnApplicationsQuery } = applicationsApi;

export function submitApplication(key: ApplicationKey, input: ApplicationInput): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(APPLICATION_PATHS.application, key),
    body: input,
    label: t('students.apply.writeLabel', { name: input.studentName }),
    invalidatedTags: ['Application'],
  });
}

export function withdrawApplication({ id, organizationId, studentName }: Application): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(APPLICATION_PATHS.application, { organizationId, applicationId: id }),
    label: t('students.own.withdraw.writeLabel', { name: studentName }),
    invalidatedTags: ['Application'],
  });
}

export function decideApplication(
  { id, organizationId, studentName }: Application,
  decision: ApplicationDecision,
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(APPLICATION_PATHS.decision, { organizationId, applicationId: id }),
    body: decision,
    label: t(`students.applications.${decision.status}.title`, { name: studentName }),
    invalidatedTags: ['Application', 'Student', 'School'],
  });
}
