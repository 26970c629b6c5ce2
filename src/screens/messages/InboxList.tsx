import { matchesInboxFilters, type InboxFilters, type InboxMessage } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, type PagedQueryState } from '../../components/lists/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { useInbox } from '../../hooks/useInbox';
import { useListInboxMessagesInfiniteQuery } from '../../services/inboxApi';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/storeHooks';
import { MessageRow } from './MessageRow';

/** Shows the matching stored messages until the server answers, which offline it never does. */
function useInboxPages(filters: InboxFilters): PagedQueryState<InboxMessage> {
  const query = useListInboxMessagesInfiniteQuery(filters, { refetchOnMountOrArgChange: true });
  const inbox = useInbox();
  const isOffline = useAppSelector(selectIsOffline);
  if (query.currentData || !inbox) {
    return query;
  }
  const items = inbox.recentMessages.filter(message => matchesInboxFilters(message, filters));
  if (items.length === 0 && !isOffline) {
    return query;
  }
  return { ...query, hasNextPage: false, currentData: { pages: [{ items, nextCursor: null }] } };
}

interface InboxListProps {
  filters: InboxFilters;
  selectedId?: string;
  onClearFilters: () => void;
}

export function InboxList({ filters, selectedId, onClearFilters }: InboxListProps): ReactNode {
  const { t } = useTranslation();
  const query = useInboxPages(filters);
  const emptyState =
    Object.keys(filters).length > 0 ? (
      <EmptyState
        icon="filter-off-outline"
        title={t('messages.noMatches.title')}
        message={t('messages.noMatches.message')}
        action={{ label: t('messages.noMatches.action'), onPress: onClearFilters }}
      />
    ) : (
      <EmptyState
        icon="email-outline"
        title={t('messages.empty.title')}
        message={t('messages.empty.message')}
        action={{ label: t('messages.empty.action'), to: { screen: 'Mosques' } }}
      />
    );

  return (
    <PagedList
      query={query}
      getKey={message => message.id}
      renderItem={message => (
        <MessageRow message={message} isSelected={message.id === selectedId} />
      )}
      emptyState={emptyState}
    />
  );
}
