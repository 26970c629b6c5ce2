import { MESSAGE_TYPES } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { FilterChip } from '../../components/common/FilterChip';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { useInbox } from '../../hooks/useInbox';
import type { InboxSelection } from './inboxSelection';
import { MESSAGE_TYPE_TILES } from './messageAppearance';
import { SentDateChip } from './SentDateChip';

interface InboxFilterChipsProps {
  selection: InboxSelection;
  onChange: (selection: InboxSelection) => void;
}

export function InboxFilterChips({ selection, onChange }: InboxFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const senders = useInbox()?.senders ?? [];
  const senderOptions = senders.map(({ id, name }) => ({ value: id, label: name }));
  const typeOptions = MESSAGE_TYPES.map(type => ({
    value: type,
    label: t(`messages.types.${type}`),
    icon: MESSAGE_TYPE_TILES[type].icon,
  }));

  return (
    <HorizontalScroll>
      <Chip
        label={t('messages.filters.unread')}
        isSelected={selection.isUnread}
        onPress={() => onChange({ ...selection, isUnread: !selection.isUnread })}
      />
      <FilterChip
        label={t('messages.filters.sender')}
        options={[{ value: null, label: t('messages.filters.anySender') }, ...senderOptions]}
        value={selection.senderId}
        onChange={senderId => onChange({ ...selection, senderId })}
      />
      <FilterChip
        label={t('messages.filters.type')}
        options={[
          { value: null, label: t('messages.filters.anyType'), icon: 'inbox-outline' },
          ...typeOptions,
        ]}
        value={selection.type}
        onChange={type => onChange({ ...selection, type })}
      />
      <SentDateChip
        value={selection.dateRange}
        onChange={dateRange => onChange({ ...selection, dateRange })}
      />
    </HorizontalScroll>
  );
}
