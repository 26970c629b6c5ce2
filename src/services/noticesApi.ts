import {
  buildPath,
  MESSAGE_PATHS,
  type NoticeOptions,
  type Page,
  type SentNotice,
} from '@riwaq/core';
import { t } from 'i18next';
import { getNoticePath, type NoticeDraft } from '../store/noticeDraftsSlice';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi, CURSOR_PAGINATION } from './baseApi';
import { INBOX_TAGS } from './inboxApi';

export const noticesApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['SentNotices'] })
  .injectEndpoints({
    endpoints: build => ({
      getNoticeOptions: build.query<NoticeOptions, string>({
        query: organizationId => buildPath(MESSAGE_PATHS.noticeOptions, { organizationId }),
      }),
      listSentNotices: build.infiniteQuery<Page<SentNotice>, string, string>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg: organizationId, pageParam }) => ({
          url: buildPath(MESSAGE_PATHS.notices, { organizationId }),
          params: { cursor: pageParam },
        }),
        providesTags: ['SentNotices'],
      }),
    }),
  });

export const { useGetNoticeOptionsQuery, useListSentNoticesInfiniteQuery } = noticesApi;

export function sendNotice(draft: NoticeDraft): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: getNoticePath(draft),
    body: draft.notice,
    label: t('messages.writes.send', { subject: draft.notice.subject }),
    invalidatedTags: ['SentNotices', ...INBOX_TAGS],
  });
}

export function withdrawNotice(organizationId: string, { id, subject }: SentNotice): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(MESSAGE_PATHS.notice, { organizationId, messageId: id }),
    label: t('messages.writes.withdraw', { subject }),
    invalidatedTags: ['SentNotices', ...INBOX_TAGS],
  });
}
