import type { Inbox } from '@riwaq/core';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshInboxIfChanged, selectInbox } from '../services/inboxApi';
import { selectIsOffline } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';
import { useIsSignedIn } from './useCurrentUser';

/** Leaves 10 s for the requests, so that a new message shows within 30 s. */
const POLLING_INTERVAL_MS = 20_000;

/** The inbox stored on the device. Undefined for a guest, and before the first download. */
export function useInbox(): Inbox | undefined {
  return useAppSelector(selectInbox);
}

export function useUnreadMessageCount(): number {
  return useAppSelector(state => selectInbox(state)?.unreadCount ?? 0);
}

export function useInboxPolling(): void {
  const dispatch = useAppDispatch();
  const isSignedIn = useIsSignedIn();
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    if (!isSignedIn || isOffline) {
      return undefined;
    }
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') {
        dispatch(refreshInboxIfChanged()).catch(console.error);
      }
    }, POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isSignedIn, isOffline]);
}
