import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSameAyah, type AyahReference } from '@riwaq/core';

export interface ReaderSettings {
  viewMode: 'ayah' | 'continuous';
  fontSize: number;
}

interface QuranState extends ReaderSettings {
  /** Newest first. */
  bookmarks: AyahReference[];
  lastRead: AyahReference | null;
}

const initialState: QuranState = { viewMode: 'ayah', fontSize: 26, bookmarks: [], lastRead: null };

/** Belongs to the device, not to an account, so that a guest keeps it after signing in. */
export const quranSlice = createSlice({
  name: 'quran',
  initialState,
  reducers: {
    readerSettingsChanged(state, { payload }: PayloadAction<Partial<ReaderSettings>>) {
      Object.assign(state, payload);
    },
    ayahBookmarkToggled(state, { payload: { surah, ayah } }: PayloadAction<AyahReference>) {
      const index = state.bookmarks.findIndex(bookmark => isSameAyah(bookmark, { surah, ayah }));
      if (index === -1) {
        state.bookmarks.unshift({ surah, ayah });
      } else {
        state.bookmarks.splice(index, 1);
      }
    },
    lastReadChanged(state, { payload: { surah, ayah } }: PayloadAction<AyahReference>) {
      state.lastRead = { surah, ayah };
    },
  },
});

export const { readerSettingsChanged, ayahBookmarkToggled, lastReadChanged } = quranSlice.actions;
