import { isSameAyah, type AyahReference } from '@riwaq/core';
import { ayahBookmarkToggled } from '../../../store/quranSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';

interface AyahBookmark {
  isBookmarked: boolean;
  toggleBookmark: () => void;
}

export function useAyahBookmark(reference: AyahReference): AyahBookmark {
  const dispatch = useAppDispatch();
  const isBookmarked = useAppSelector(state =>
    state.quran.bookmarks.some(bookmark => isSameAyah(bookmark, reference)),
  );
  return { isBookmarked, toggleBookmark: () => dispatch(ayahBookmarkToggled(reference)) };
}
