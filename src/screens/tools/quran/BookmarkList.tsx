import { formatAyahReference, type AyahReference } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { VirtualList } from '../../../components/lists/VirtualList';
import { EmptyState } from '../../../components/states/EmptyState';
import { useSnackbar } from '../../../hooks/useOverlays';
import { ayahBookmarkToggled } from '../../../store/quranSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';
import { useQuranLabels } from './useQuranLabels';

interface BookmarkListProps {
  onOpen: (reference: AyahReference) => void;
  onBrowse: () => void;
}

export function BookmarkList({ onOpen, onBrowse }: BookmarkListProps): ReactNode {
  const { t } = useTranslation();
  const { formatAyahName, formatJuzAndPage } = useQuranLabels();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const bookmarks = useAppSelector(state => state.quran.bookmarks);

  function removeBookmark(bookmark: AyahReference): void {
    dispatch(ayahBookmarkToggled(bookmark));
    showSnackbar({
      message: t('tools.quran.bookmarkRemoved'),
      action: { label: t('common.undo'), onPress: () => dispatch(ayahBookmarkToggled(bookmark)) },
    });
  }

  return (
    <VirtualList
      items={bookmarks}
      getKey={formatAyahReference}
      renderItem={bookmark => (
        <ListRow
          icon="bookmark"
          title={formatAyahName(bookmark)}
          subtitle={formatJuzAndPage(bookmark)}
          actions={
            <IconButton
              variant="plain"
              icon="close"
              label={t('tools.quran.removeBookmarkOf', {
                reference: formatAyahReference(bookmark),
              })}
              onPress={() => removeBookmark(bookmark)}
            />
          }
          onPress={() => onOpen(bookmark)}
        />
      )}
      emptyState={
        <EmptyState
          icon="bookmark-outline"
          title={t('tools.quran.noBookmarks.title')}
          message={t('tools.quran.noBookmarks.message')}
          action={{ label: t('tools.quran.browse'), onPress: onBrowse }}
        />
      }
    />
  );
}
