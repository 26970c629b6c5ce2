import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { describeError } from '../i18n/describeError';
import { useOpenSignIn } from '../navigation/useAppNavigation';
import { actionDeferred, deferredActionCleared } from '../store/deferredActionSlice';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';
import { useIsSignedIn } from './useCurrentUser';
import { useSnackbar } from './useOverlays';

/**
 * Returns a press handler for an action that needs an account. For a guest it opens sign-in, and
 * `runAction` runs if they return signed in. Signing in remounts the screen, so `actionKey` must
 * identify the action and its target.
 */
export function useSignedInAction(actionKey: string, runAction: () => unknown): () => unknown {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const openSignIn = useOpenSignIn();
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  const isDeferred = useAppSelector(state => state.deferredAction === actionKey);

  function deferAction(): void {
    dispatch(actionDeferred(actionKey));
    openSignIn();
  }

  const resolveDeferredAction = useEffectEvent(async () => {
    if (!isDeferred) {
      return;
    }
    dispatch(deferredActionCleared());
    if (isSignedIn) {
      await runAction();
    }
  });

  useEffect(() => {
    if (isFocused) {
      resolveDeferredAction().catch(error =>
        showSnackbar({ message: describeError(error), isError: true }),
      );
    }
  }, [isFocused, showSnackbar]);

  return isSignedIn ? runAction : deferAction;
}
