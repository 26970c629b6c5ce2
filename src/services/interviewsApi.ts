import {
  buildPath,
  INTERVIEW_PATHS,
  type CalendarDate,
  type Interview,
  type InterviewAgenda,
  type InterviewBooking,
  type InterviewProposal,
  type InterviewSlotsInput,
  type Page,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import type { WriteRequest } from '../store/writeQueue/writeQueueSlice';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

export type AgendaKey = { organizationId: string; teacherId: string };

const interviewsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Interview'] }).injectEndpoints({
  endpoints: build => ({
    getTeacherAgenda: build.query<InterviewAgenda, AgendaKey>({
      query: key => buildPath(INTERVIEW_PATHS.agenda, key),
      providesTags: ['Interview'],
    }),
    getStudentAgenda: build.query<InterviewAgenda, { organizationId: string; studentId: string }>({
      query: key => buildPath(INTERVIEW_PATHS.studentAgenda, key),
      providesTags: ['Interview'],
    }),
    listInterviewHistory: build.infiniteQuery<Page<Interview>, AgendaKey, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: key, pageParam: cursor }) => ({
        url: buildPath(INTERVIEW_PATHS.history, key),
        params: { cursor },
      }),
      providesTags: ['Interview'],
    }),
  }),
});

export const {
  useGetTeacherAgendaQuery,
  useGetStudentAgendaQuery,
  useListInterviewHistoryInfiniteQuery,
} = interviewsApi;

function submitInterviewWrite(request: Omit<WriteRequest, 'invalidatedTags'>): WriteThunk {
  return submitWrite({ ...request, invalidatedTags: ['Interview'] });
}

function buildInterviewPath(pattern: string, { organizationId, id }: Interview): string {
  return buildPath(pattern, { organizationId, interviewId: id });
}

export function publishSlots(key: AgendaKey, input: InterviewSlotsInput): WriteThunk {
  return submitInterviewWrite({
    method: 'PUT',
    path: buildPath(INTERVIEW_PATHS.slots, key),
    body: input,
    label: t('interviews.writes.publish'),
  });
}

export function removeSlot(key: AgendaKey, slotId: string): WriteThunk {
  return submitInterviewWrite({
    method: 'DELETE',
    path: buildPath(INTERVIEW_PATHS.slot, { ...key, slotId }),
    label: t('interviews.writes.remove'),
  });
}

export function removeSlotsOnDate(key: AgendaKey, date: CalendarDate): WriteThunk {
  return submitInterviewWrite({
    method: 'DELETE',
    path: buildPath(INTERVIEW_PATHS.slotsOnDate, { ...key, date }),
    label: t('interviews.writes.remove'),
  });
}

export function proposeInterview(
  key: AgendaKey,
  interviewId: string,
  proposal: InterviewProposal,
): WriteThunk {
  return submitInterviewWrite({
    method: 'PUT',
    path: buildPath(INTERVIEW_PATHS.proposal, { ...key, interviewId }),
    body: proposal,
    label: t('interviews.writes.propose'),
  });
}

export function bookInterview(
  organizationId: string,
  interviewId: string,
  booking: InterviewBooking,
): WriteThunk {
  return submitInterviewWrite({
    method: 'PUT',
    path: buildPath(INTERVIEW_PATHS.booking, { organizationId, interviewId }),
    body: booking,
    label: t('interviews.booking.title'),
  });
}

export function confirmInterview(interview: Interview): WriteThunk {
  return submitInterviewWrite({
    method: 'PUT',
    path: buildInterviewPath(INTERVIEW_PATHS.confirmation, interview),
    body: { startsAt: interview.startsAt },
    label: t('interviews.writes.confirm', { name: interview.studentName }),
  });
}

export function cancelInterview(interview: Interview): WriteThunk {
  return submitInterviewWrite({
    method: 'PUT',
    path: buildInterviewPath(INTERVIEW_PATHS.cancellation, interview),
    label: t('interviews.writes.cancel', { name: interview.studentName }),
  });
}

export function completeInterview(interview: Interview): WriteThunk {
  return submitInterviewWrite({
    method: 'PUT',
    path: buildInterviewPath(INTERVIEW_PATHS.completion, interview),
    label: t('interviews.writes.complete', { name: interview.studentName }),
  });
}

export function reopenInterview(interview: Interview): WriteThunk {
  return submitInterviewWrite({
    method: 'DELETE',
    path: buildInterviewPath(INTERVIEW_PATHS.completion, interview),
    label: t('interviews.writes.reopen', { name: interview.studentName }),
  });
}
