import {
  buildPath,
  VERDICT_PATHS,
  type OwnVerdict,
  type Page,
  type PublicVerdict,
  type Verdict,
  type VerdictDecision,
  type VerdictInput,
  type VerdictStatus,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

export type VerdictKey = { organizationId: string; studentId: string };

const verdictsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Verdict'] }).injectEndpoints({
  endpoints: build => ({
    listApprovedVerdicts: build.infiniteQuery<Page<PublicVerdict>, string, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: organizationId, pageParam: cursor }) => ({
        url: buildPath(VERDICT_PATHS.approvedVerdicts, { organizationId }),
        params: { cursor },
      }),
      providesTags: ['Verdict'],
    }),
    listVerdicts: build.infiniteQuery<
      Page<Verdict>,
      { organizationId: string; status: VerdictStatus },
      string
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { status, ...key }, pageParam: cursor }) => ({
        url: buildPath(VERDICT_PATHS.verdicts, key),
        params: { status, cursor },
      }),
      providesTags: ['Verdict'],
    }),
    getOwnVerdict: build.query<OwnVerdict, VerdictKey>({
      query: key => buildPath(VERDICT_PATHS.verdict, key),
      providesTags: ['Verdict'],
    }),
  }),
});

export const {
  useListApprovedVerdictsInfiniteQuery,
  useListVerdictsInfiniteQuery,
  useGetOwnVerdictQuery,
} = verdictsApi;

export function submitVerdict(key: VerdictKey, input: VerdictInput): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(VERDICT_PATHS.verdict, key),
    body: input,
    label: t('verdicts.own.title'),
    invalidatedTags: ['Verdict'],
  });
}

export function deleteVerdict(key: VerdictKey): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(VERDICT_PATHS.verdict, key),
    label: t('verdicts.delete.action'),
    invalidatedTags: ['Verdict'],
  });
}

export function decideVerdict(
  organizationId: string,
  { studentId, studentName }: Verdict,
  decision: VerdictDecision,
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(VERDICT_PATHS.decision, { organizationId, studentId }),
    body: decision,
    label: t('verdicts.queue.writeLabel', { name: studentName }),
    invalidatedTags: ['Verdict'],
  });
}
