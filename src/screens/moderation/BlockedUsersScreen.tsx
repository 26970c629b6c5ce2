import { buildPath, MODERATION_PATHS, type BlockedUser } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWritePending, useWrite } from '../../hooks/useWrite';
import { setUserBlock, useListBlockedUsersInfiniteQuery } from '../../services/moderationApi';

function BlockedUserRow({ user }: { user: BlockedUser }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const sendWrite = useWrite();
  const isWaiting = useIsWritePending(buildPath(MODERATION_PATHS.block, { blockedId: user.id }));
  const { name } = user;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={formatElapsedTime(user.blockedAt)}
      actions={
        <Button
          isCompact
          variant="tinted"
          label={t('moderation.blocked.unblock')}
          accessibilityLabel={t('moderation.writes.unblock', { name })}
          isDisabled={isWaiting}
          onPress={() =>
            sendWrite(setUserBlock(user, false), t('moderation.blocked.unblocked', { name }))
          }
        />
      }
    />
  );
}

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isNarrow
      isScrollable={false}
      title={t('moderation.blocked.title')}
      subtitle={t('moderation.block.hint')}
    >
      <PagedList
        query={useListBlockedUsersInfiniteQuery()}
        getKey={user => user.id}
        renderItem={user => <BlockedUserRow user={user} />}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            title={t('moderation.blocked.emptyTitle')}
            message={t('moderation.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
