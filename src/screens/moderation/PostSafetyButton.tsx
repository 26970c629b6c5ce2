import type { PostKey } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Sheet } from '../../components/overlays/Sheet';
import { useConfirmedWrite } from '../../hooks/useConfirmedWrite';
import { setUserBlock } from '../../services/moderationApi';
import { ReportSheet } from './ReportSheet';

interface PostSafetyButtonProps {
  post: PostKey & { authorId: string; authorName: string };
  onBlocked?: () => void;
}

/** Opens Report and Block for another user's post. */
export function PostSafetyButton({ post, onBlocked }: PostSafetyButtonProps): ReactNode {
  const { t } = useTranslation();
  // The sheet keeps the post that it was opened for, even if a list recycles this button.
  const [openedPost, setOpenedPost] = useState<typeof post | null>(null);
  return (
    <>
      <IconButton
        variant="plain"
        icon="dots-horizontal"
        label={t('moderation.menu', { name: post.authorName })}
        onPress={() => setOpenedPost(post)}
      />
      {openedPost && (
        <PostSafetySheet
          post={openedPost}
          onBlocked={onBlocked}
          onClose={() => setOpenedPost(null)}
        />
      )}
    </>
  );
}

function PostSafetySheet({
  post,
  onBlocked,
  onClose,
}: PostSafetyButtonProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const sendConfirmedWrite = useConfirmedWrite();
  const [isReporting, setIsReporting] = useState(false);
  const { authorId: id, authorName: name } = post;

  function requestBlock(): Promise<void> {
    return sendConfirmedWrite({
      title: t('moderation.block.title', { name }),
      message: t('moderation.block.message'),
      confirmLabel: t('moderation.block.label'),
      write: setUserBlock({ id, name }, true),
      savedMessage: t('moderation.block.done', { name }),
      onSent() {
        onClose();
        onBlocked?.();
      },
    });
  }

  return (
    <Sheet title={name} subtitle={t(`moderation.postTypes.${post.postType}`)} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="flag-outline"
          tone="warning"
          title={t('moderation.report.title')}
          subtitle={t('moderation.report.hint')}
          onPress={() => setIsReporting(true)}
        />
        <ListRow
          icon="account-cancel-outline"
          tone="danger"
          title={t('moderation.writes.block', { name })}
          subtitle={t('moderation.block.hint')}
          onPress={requestBlock}
        />
      </RowGroup>
      {isReporting && (
        <ReportSheet post={post} onSent={onClose} onClose={() => setIsReporting(false)} />
      )}
    </Sheet>
  );
}
