import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalendarDate, DraftDay } from '@riwaq/core';

/** The entries of a TimetableDraft. */
type DraftEntries = [CalendarDate, DraftDay][];

const initialState: { entriesByOrganizationId: Record<string, DraftEntries> } = {
  entriesByOrganizationId: {},
};

/** Keeps the editor's unpublished changes through a reload, or when a phone closes the app. */
export const timetableDraftsSlice = createSlice({
  name: 'timetableDrafts',
  initialState,
  reducers: {
    timetableDraftChanged(
      state,
      { payload }: PayloadAction<{ organizationId: string; entries: DraftEntries }>,
    ) {
      state.entriesByOrganizationId[payload.organizationId] = payload.entries;
    },
  },
});

export const { timetableDraftChanged } = timetableDraftsSlice.actions;
