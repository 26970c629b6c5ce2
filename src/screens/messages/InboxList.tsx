import type { InboxFilters } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/lists/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { MessageRow } from './MessageRow';
import { useInboxPages } from './useInboxPages';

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
