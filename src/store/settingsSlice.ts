import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalculationSettings, Language, TimeFormat } from '@riwaq/core';

export interface Settings {
  colorScheme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  timeFormat: 'system' | TimeFormat;
  /** For the current location. A mosque's times use the mosque's own settings. */
  calculation: CalculationSettings;
}

const initialState: Settings = {
  colorScheme: 'system',
  language: 'system',
  timeFormat: 'system',
  calculation: { method: 'MuslimWorldLeague', asrSchool: 'standard' },
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
