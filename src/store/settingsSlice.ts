import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalculationSettings, Language, TimeFormat } from '@riwaq/core';
import { DEFAULT_COLOR_THEME, type ColorThemeName } from '../constants/colorThemes';

export interface Settings {
  colorScheme: 'system' | 'light' | 'dark';
  /** Read it through useColorThemeName, which checks for Premium. */
  colorTheme: ColorThemeName;
  language: 'system' | Language;
  timeFormat: 'system' | TimeFormat;
  /** Null until the user chooses. Read it through useCalculationSettings. */
  calculation: CalculationSettings | null;
}

const initialState: Settings = {
  colorScheme: 'system',
  colorTheme: DEFAULT_COLOR_THEME,
  language: 'system',
  timeFormat: 'system',
  calculation: null,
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
