import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Coordinates } from '@riwaq/core';

export interface UserPosition extends Coordinates {
  timeZone: string;
  /** Null when the position came from the device. */
  cityName: string | null;
}

const initialState: { position: UserPosition | null } = { position: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    positionChanged(state, { payload }: PayloadAction<UserPosition>) {
      state.position = payload;
    },
  },
});

export const { positionChanged } = locationSlice.actions;
