import {
  buildPath,
  SCHOOL_PATHS,
  type PublicProgram,
  type SchoolRecordKey,
  type SchoolSettings,
  type SchoolStructure,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi } from './baseApi';

const schoolApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['School', 'Student', 'Team'] })
  .injectEndpoints({
    endpoints: build => ({
      getSchool: build.query<SchoolStructure, string>({
        query: organizationId => buildPath(SCHOOL_PATHS.structure, { organizationId }),
        providesTags: ['School', 'Team'],
      }),
      getPublicPrograms: build.query<PublicProgram[], string>({
        query: organizationId => buildPath(SCHOOL_PATHS.programs, { organizationId }),
        providesTags: ['School'],
      }),
    }),
  });

export const { useGetSchoolQuery, useGetPublicProgramsQuery } = schoolApi;

export type SchoolRecordKind = 'term' | 'holiday' | 'program' | 'class' | 'section' | 'subject';

export function saveSchoolSettings(organizationId: string, settings: SchoolSettings): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(SCHOOL_PATHS.settings, { organizationId }),
    body: settings,
    label: t('school.writes.save', { name: t('school.settings.title') }),
    invalidatedTags: ['School'],
  });
}

export function saveSchoolRecord(
  kind: SchoolRecordKind,
  key: SchoolRecordKey,
  input: { name: string },
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(SCHOOL_PATHS[kind], key),
    body: input,
    label: t('school.writes.save', { name: input.name }),
    invalidatedTags: ['School', 'Student'],
  });
}

export function removeSchoolRecord(
  kind: SchoolRecordKind,
  key: SchoolRecordKey,
  name: string,
): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(SCHOOL_PATHS[kind], key),
    label: t('school.writes.remove', { name }),
    invalidatedTags: ['School', 'Student'],
  });
}
