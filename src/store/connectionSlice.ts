import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isConnected: true, isServerReachable: true },
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
      state.isServerReachable = payload;
    },
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
  },
  selectors: {
    selectIsOffline: state => !state.isConnected || !state.isServerReachable,
  },
});

export const { connectivityChanged, reachabilityChanged } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
