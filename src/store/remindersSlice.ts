import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { mapPrayers, type ReminderSettings } from '@riwaq/core';
import type { ReminderPermission } from '../platform/reminderScheduler';
import { signedOut } from './sessionSlice';

interface RemindersState {
  settings: ReminderSettings;
  /** As last read from the device. */
  permission: ReminderPermission;
}

const initialState: RemindersState = { settings: mapPrayers(() => 'off'), permission: 'granted' };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reminderSettingsChanged(state, { payload }: PayloadAction<Partial<ReminderSettings>>) {
      Object.assign(state.settings, payload);
    },
    reminderPermissionChanged(state, { payload }: PayloadAction<ReminderPermission>) {
      state.permission = payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectHasReminders: state => Object.values(state.settings).some(setting => setting !== 'off'),
  },
});

export const { reminderSettingsChanged, reminderPermissionChanged } = remindersSlice.actions;
export const { selectHasReminders } = remindersSlice.selectors;
