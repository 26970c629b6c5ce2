import type { CommunityEvent } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { useToggleEventMark } from './useToggleEventMark';

interface BookmarkButtonProps {
  event: CommunityEvent;
  variant: 'plain' | 'outlined';
}

export function BookmarkButton({ event, variant }: BookmarkButtonProps): ReactNode {
  const { t } = useTranslation();
  const toggleBookmark = useToggleEventMark(event, 'bookmark');
  const { isBookmarked, title } = event;
  return (
    <IconButton
      variant={variant}
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'primary' : 'text'}
      label={t(`events.marks.bookmark.${isBookmarked ? 'remove' : 'add'}`, { title })}
      onPress={toggleBookmark}
    />
  );
}
