import {
  buildPath,
  MESSAGE_PATHS,
  type Inbox,
  type InboxFilters,
  type InboxMessage,
  type InboxStatus,
  type Page,
  type PushNotification,
} from '@riwaq/core';
import { t } from 'i18next';
import type { RootState } from '../store/rootReducer';
import type { AppThunk } from '../store/storeTypes';
import {
  submitWrite,
  type OptimisticUpdate,
  type WriteThunk,
} from '../store/writeQueue/submitWrite';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

export const INBOX_TAGS: ('Inbox' | 'InboxPages')[] = ['Inbox', 'InboxPages'];

export const inboxApi = baseApi.enhanceEndpoints({ addTagTypes: INBOX_TAGS }).injectEndpoints({
  endpoints: build => ({
    getInbox: build.query<Inbox, void>({
      query: () => MESSAGE_PATHS.inbox,
      providesTags: ['Inbox'],
    }),
    getInboxStatus: build.query<InboxStatus, void>({
      query: () => MESSAGE_PATHS.inboxStatus,
    }),
    listInboxMessages: build.infiniteQuery<Page<InboxMessage>, InboxFilters, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: MESSAGE_PATHS.messages,
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['InboxPages'],
    }),
    getInboxMessage: build.query<InboxMessage, string>({
      query: messageId => buildPath(MESSAGE_PATHS.message, { messageId }),
    }),
    registerPushToken: build.mutation<void, string>({
      query: token => ({ method: 'PUT', url: MESSAGE_PATHS.pushToken, data: { token } }),
    }),
  }),
});

export const { useListInboxMessagesInfiniteQuery, useGetInboxMessageQuery } = inboxApi;

const { invalidateTags, selectCachedArgsForQuery, updateQueryData } = inboxApi.util;
const selectInboxResult = inboxApi.endpoints.getInbox.select();

export function selectInbox(state: RootState): Inbox | undefined {
  return selectInboxResult(state).data;
}

/** Downloads the inbox again only if the server's status differs from the stored inbox. */
export function refreshInboxIfChanged(): AppThunk {
  return async (dispatch, getState) => {
    const { data: status, isSuccess } = await dispatch(
      inboxApi.endpoints.getInboxStatus.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    );
    const inbox = selectInbox(getState());
    const isCurrent =
      status?.unreadCount === inbox?.unreadCount &&
      status?.latestMessageId === (inbox?.recentMessages[0]?.id ?? null);
    if (isSuccess && !isCurrent) {
      dispatch(invalidateTags(INBOX_TAGS));
    }
  };
}

/** Applies `updateMessage` to each message of the stored inbox and of every cached page. */
function updateCachedMessages(
  state: RootState,
  updateMessage: (message: InboxMessage) => void,
): OptimisticUpdate[] {
  return [
    updateQueryData('getInbox', undefined, inbox => inbox.recentMessages.forEach(updateMessage)),
    ...selectCachedArgsForQuery(state, 'listInboxMessages').map(filters =>
      updateQueryData('listInboxMessages', filters, ({ pages }) =>
        pages.flatMap(page => page.items).forEach(updateMessage),
      ),
    ),
  ];
}

/** Adjusts the unread count, so call it only when `isRead` is a change. */
export function setMessageRead({ id, subject }: InboxMessage, isRead: boolean): WriteThunk {
  function updateMessage(message: InboxMessage): void {
    if (message.id === id) {
      message.isRead = isRead;
    }
  }
  return (dispatch, getState) =>
    dispatch(
      submitWrite({
        method: isRead ? 'PUT' : 'DELETE',
        path: buildPath(MESSAGE_PATHS.messageRead, { messageId: id }),
        label: t(isRead ? 'messages.writes.read' : 'messages.writes.unread', { subject }),
        // Not InboxPages: a message stays under the Unread filter while it is being read.
        invalidatedTags: ['Inbox'],
        optimisticUpdates: [
          ...updateCachedMessages(getState(), updateMessage),
          updateQueryData('getInboxMessage', id, updateMessage),
          updateQueryData('getInbox', undefined, inbox => {
            inbox.unreadCount = Math.max(0, inbox.unreadCount + (isRead ? -1 : 1));
          }),
        ],
      }),
    );
}

/** `sentUntil` is the time of the newest message that the user has been shown. */
export function markInboxRead(sentUntil: string): WriteThunk {
  return (dispatch, getState) =>
    dispatch(
      submitWrite({
        method: 'PUT',
        path: MESSAGE_PATHS.inboxRead,
        body: { sentUntil },
        label: t('messages.markAllRead'),
        invalidatedTags: INBOX_TAGS,
        optimisticUpdates: [
          ...updateCachedMessages(getState(), message => {
            message.isRead = true;
          }),
          updateQueryData('getInbox', undefined, inbox => {
            inbox.unreadCount = 0;
          }),
        ],
      }),
    );
}

/** A push can be opened before its message has been downloaded, so nothing cached is updated. */
export function markPushedMessageRead({
  title,
  data: { messageId },
}: PushNotification): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(MESSAGE_PATHS.messageRead, { messageId }),
    label: t('messages.writes.read', { subject: title }),
    invalidatedTags: INBOX_TAGS,
  });
}
