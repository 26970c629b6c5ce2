import {
  buildPath,
  RECOGNITION_PATHS,
  type Page,
  type Recognition,
  type RecognitionInput,
  type RecognitionKey,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi, CURSOR_PAGINATION } from './baseApi';
import type { StudentKey } from './studentRecordsApi';

const recognitionsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Recognition'] }).injectEndpoints({
  endpoints: build => ({
    listRecognitions: build.infiniteQuery<Page<Recognition>, string, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: organizationId, pageParam }) => ({
        url: buildPath(RECOGNITION_PATHS.recognitions, { organizationId }),
        params: { cursor: pageParam },
      }),
      providesTags: ['Recognition'],
    }),
    listStudentRecognitions: build.query<Recognition[], StudentKey>({
      query: key => buildPath(RECOGNITION_PATHS.studentRecognitions, key),
      providesTags: ['Recognition'],
    }),
  }),
});

export const { useListRecognitionsInfiniteQuery, useListStudentRecognitionsQuery } =
  recognitionsApi;

export function saveRecognition(key: RecognitionKey, input: RecognitionInput): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(RECOGNITION_PATHS.recognition, key),
    body: input,
    label: t('school.writes.save', { name: input.title }),
    invalidatedTags: ['Recognition'],
  });
}

export function removeRecognition(key: RecognitionKey, title: string): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(RECOGNITION_PATHS.recognition, key),
    label: t('school.writes.remove', { name: title }),
    invalidatedTags: ['Recognition'],
  });
}
