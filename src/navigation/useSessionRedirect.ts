import { getPathFromState, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppSelector } from '../store/storeHooks';
import { createStateForPath, LINKING_CONFIG, type RootParams } from './linking';

/** Leads to sign-in when a session ends, and away from Home when a guest launches the app. */
export function useSessionRedirect(
  navigation: NavigationContainerRef<RootParams>,
  isReady: boolean,
): void {
  const { userId, hasExpired, hasChosenGuest } = useAppSelector(state => state.session);
  const previousUserIdRef = useRef(userId);

  const redirectGuest = useEffectEvent((hasSessionEnded: boolean) => {
    const rootState = navigation.getRootState();
    if (hasSessionEnded) {
      const next =
        hasExpired && rootState ? getPathFromState(rootState, LINKING_CONFIG) : undefined;
      navigation.resetRoot({ routes: [{ name: 'SignIn', params: next ? { next } : undefined }] });
    } else if (navigation.getCurrentRoute()?.name === 'Home') {
      navigation.resetRoot(createStateForPath(hasChosenGuest ? '/mosques' : '/sign-in'));
    }
  });

  useEffect(() => {
    if (!isReady) {
      return;
    }
    if (!userId) {
      redirectGuest(previousUserIdRef.current !== null);
    }
    previousUserIdRef.current = userId;
  }, [isReady, userId]);
}
