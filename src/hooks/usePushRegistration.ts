import { useEffect } from 'react';
import { useAppServices } from '../platform/appServices';
import { inboxApi } from '../services/inboxApi';
import { selectIsOffline } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';

/** Registers this device at launch, sign-in and reconnection. Signing out unregisters it. */
export function usePushRegistration(): void {
  const { pushGateway } = useAppServices();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(state => state.session.userId);
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    if (!userId || isOffline) {
      return undefined;
    }
    return pushGateway?.register(token =>
      dispatch(inboxApi.endpoints.registerPushToken.initiate(token, { track: false })),
    );
  }, [pushGateway, dispatch, userId, isOffline]);
}
