import { useIsFocused } from '@react-navigation/native';
import type { OrganizationSummary } from '@riwaq/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { useSnackbar } from '../../hooks/useOverlays';
import { useWrite } from '../../hooks/useWrite';
import { describeError } from '../../i18n/describeError';
import { useOpenSignIn } from '../../navigation/useAppNavigation';
import { followOrganization, setHomeMosque } from '../../services/currentUserApi';
import { followDeferred, pendingFollowCleared } from '../../store/pendingFollowSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';

type FollowAction = (options: { isHome: boolean }) => Promise<unknown>;

/** For a guest, the returned function opens sign-in, and the follow is sent on their return. */
export function useFollowAction(organization: OrganizationSummary): FollowAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sendWrite = useWrite();
  const showSnackbar = useSnackbar();
  const openSignIn = useOpenSignIn();
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  const pendingFollow = useAppSelector(state => state.pendingFollow);
  const { id, name } = organization;

  const sendFollow: FollowAction = ({ isHome }) =>
    isHome
      ? sendWrite(setHomeMosque(organization), t('finder.detail.homeSet', { name }))
      : sendWrite(followOrganization(organization), t('finder.detail.followed', { name }));

  const deferFollow: FollowAction = async ({ isHome }) => {
    dispatch(followDeferred({ organizationId: id, isHome }));
    openSignIn();
  };

  const resolvePendingFollow = useEffectEvent(async () => {
    if (pendingFollow?.organizationId !== id) {
      return;
    }
    dispatch(pendingFollowCleared());
    if (isSignedIn) {
      await sendFollow(pendingFollow);
    }
  });

  useEffect(() => {
    if (isFocused) {
      resolvePendingFollow().catch(error =>
        showSnackbar({ message: describeError(error), isError: true }),
      );
    }
  }, [isFocused, showSnackbar]);

  return isSignedIn ? sendFollow : deferFollow;
}
