import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What a guest asked for before being sent to sign in. */
interface PendingFollow {
  organizationId: string;
  isHome: boolean;
}

export const pendingFollowSlice = createSlice({
  name: 'pendingFollow',
  initialState: null as PendingFollow | null,
  reducers: {
    followDeferred: (_state, { payload }: PayloadAction<PendingFollow>) => payload,
    pendingFollowCleared: () => null,
  },
});

export const { followDeferred, pendingFollowCleared } = pendingFollowSlice.actions;
