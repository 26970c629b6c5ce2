import {
  buildPath,
  SCHEDULE_PATHS,
  type Delegation,
  type DelegationInput,
  type ScheduleCopyResult,
  type ScheduleSlotInput,
  type SchoolRecordKey,
  type Term,
  type TermSchedule,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi } from './baseApi';

type ScheduleKey = { organizationId: string; termId: string };
export type ScheduleRecordKind = 'slot' | 'delegation';

const SOURCE_TAGS = ['Schedule', 'School', 'Team'];

export const scheduleApi = baseApi.enhanceEndpoints({ addTagTypes: SOURCE_TAGS }).injectEndpoints({
  endpoints: build => ({
    getTermSchedule: build.query<TermSchedule, ScheduleKey>({
      query: key => buildPath(SCHEDULE_PATHS.termSchedule, key),
      providesTags: SOURCE_TAGS,
    }),
    getStudentSchedule: build.query<TermSchedule, ScheduleKey & { studentId: string }>({
      query: key => buildPath(SCHEDULE_PATHS.studentSchedule, key),
      providesTags: SOURCE_TAGS,
    }),
    listDelegations: build.query<Delegation[], string>({
      query: organizationId => buildPath(SCHEDULE_PATHS.delegations, { organizationId }),
      providesTags: SOURCE_TAGS,
    }),
  }),
});

export const { useGetTermScheduleQuery, useGetStudentScheduleQuery, useListDelegationsQuery } =
  scheduleApi;

export function saveScheduleRecord(
  kind: ScheduleRecordKind,
  key: SchoolRecordKey,
  input: ScheduleSlotInput | DelegationInput,
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(SCHEDULE_PATHS[kind], key),
    body: input,
    label: t(`schedule.${kind}.saveLabel`),
    invalidatedTags: ['Schedule', 'School'],
  });
}

export function removeScheduleRecord(kind: ScheduleRecordKind, key: SchoolRecordKey): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(SCHEDULE_PATHS[kind], key),
    label: t(`schedule.${kind}.removeLabel`),
    invalidatedTags: ['Schedule', 'School'],
  });
}

export function copySchedule(key: ScheduleKey, sourceTerm: Term): WriteThunk<ScheduleCopyResult> {
  return submitWrite({
    method: 'PUT',
    path: buildPath(SCHEDULE_PATHS.scheduleCopy, key),
    body: { sourceTermId: sourceTerm.id },
    label: t('schedule.copy.writeLabel', { name: sourceTerm.name }),
    invalidatedTags: ['Schedule', 'School'],
  });
}
