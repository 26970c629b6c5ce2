import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Membership } from '@riwaq/core';

type MembershipKey = Pick<Membership, 'organizationId' | 'role'>;

interface SessionState {
  userId: string | null;
  hasChosenGuest: boolean;
  hasExpired: boolean;
  /** The user whose drafts are kept after their session expired. */
  expiredUserId: string | null;
  /** True from sign-out until the server has revoked the refresh token. */
  isRevocationPending: boolean;
  selectedMembership: MembershipKey | null;
}

const initialState: SessionState = {
  userId: null,
  hasChosenGuest: false,
  hasExpired: false,
  expiredUserId: null,
  isRevocationPending: false,
  selectedMembership: null,
};

export function getLastUserId(session: SessionState): string | null {
  return session.userId ?? session.expiredUserId;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload: userId }: PayloadAction<string>) => ({
      ...initialState,
      userId,
    }),
    sessionExpired: state => ({
      ...initialState,
      hasExpired: true,
      expiredUserId: getLastUserId(state),
    }),
    signedOut: () => ({ ...initialState, isRevocationPending: true }),
    sessionRevoked(state) {
      state.isRevocationPending = false;
    },
    guestModeChosen(state) {
      state.hasChosenGuest = true;
      state.hasExpired = false;
    },
    membershipSelected(state, { payload: { organizationId, role } }: PayloadAction<MembershipKey>) {
      state.selectedMembership = { organizationId, role };
    },
  },
});

export const {
  sessionStarted,
  sessionExpired,
  signedOut,
  sessionRevoked,
  guestModeChosen,
  membershipSelected,
} = sessionSlice.actions;
