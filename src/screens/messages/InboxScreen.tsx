import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/common/SearchField';
import { Screen } from '../../components/layout/Screen';
import type { HeaderAction } from '../../components/layout/ScreenHeader';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { SplitView } from '../../components/layout/SplitView';
import { EmptyState } from '../../components/states/EmptyState';
import { VerifyEmailNotice } from '../../components/states/VerifyEmailNotice';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useInbox } from '../../hooks/useInbox';
import { useIsWide } from '../../hooks/useIsWide';
import { useWrite } from '../../hooks/useWrite';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { markInboxRead } from '../../services/inboxApi';
import { InboxFilterChips } from './InboxFilterChips';
import { InboxList } from './InboxList';
import { EMPTY_SELECTION, toInboxFilters } from './inboxSelection';
import { MessageReader } from './MessageReader';

function useMarkAllReadAction(): HeaderAction {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const inbox = useInbox();
  const latestMessage = inbox?.recentMessages[0];
  return {
    icon: 'check-all',
    label: t('messages.markAllRead'),
    isDisabled: !inbox?.unreadCount,
    onPress: () =>
      latestMessage && sendWrite(markInboxRead(latestMessage.sentAt), t('messages.allRead')),
  };
}

function ReadingPane({ messageId }: { messageId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  if (!messageId) {
    return (
      <EmptyState
        icon="email-open-outline"
        title={t('messages.choose.title')}
        message={t('messages.choose.message')}
      />
    );
  }
  return (
    <ScrollArea key={messageId}>
      <MessageReader messageId={messageId} onClose={() => setParams({ messageId: undefined })} />
    </ScrollArea>
  );
}

export function InboxScreen({ route }: RouteScreenProps<'Messages'>): ReactNode {
  const messageId = route.params?.messageId;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isInboxEmpty = useInbox()?.recentMessages.length === 0;
  const markAllReadAction = useMarkAllReadAction();
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const [searchText, setSearchText] = useState('');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const filters = toInboxFilters(selection, useDebouncedValue(searchText));
  const isSearchVisible = isWide || isSearchOpen || searchText !== '';

  function toggleSearch(): void {
    setSearchText('');
    setIsSearchOpen(!isSearchVisible);
  }

  function clearFilters(): void {
    setSearchText('');
    setSelection(EMPTY_SELECTION);
  }

  const settingsAction: HeaderAction = {
    icon: 'bell-outline',
    label: t('messages.settings.title'),
    to: { screen: 'NotificationSettings' },
  };
  const searchAction: HeaderAction = {
    icon: isSearchVisible ? 'close' : 'magnify',
    label: isSearchVisible ? t('messages.closeSearch') : t('common.search'),
    onPress: toggleSearch,
  };
  const filteredList = (
    <>
      {isSearchVisible && (
        <SearchField
          value={searchText}
          onChange={setSearchText}
          placeholder={t('messages.search')}
          autoFocus={!isWide}
        />
      )}
      <InboxFilterChips selection={selection} onChange={setSelection} />
      <InboxList filters={filters} selectedId={messageId} onClearFilters={clearFilters} />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      title={t('messages.title')}
      actions={[
        markAllReadAction,
        settingsAction,
        ...(isWide || isInboxEmpty ? [] : [searchAction]),
      ]}
      toolbar={<VerifyEmailNotice />}
    >
      {isInboxEmpty ? (
        <InboxList filters={{}} onClearFilters={clearFilters} />
      ) : (
        <SplitView list={filteredList} detail={<ReadingPane messageId={messageId} />} />
      )}
    </Screen>
  );
}
