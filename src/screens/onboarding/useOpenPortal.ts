import type { Membership } from '@riwaq/core';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { currentUserApi } from '../../services/currentUserApi';
import { membershipSelected } from '../../store/sessionSlice';
import { useAppDispatch } from '../../store/storeHooks';

/** Opens the portal in a role that may have been granted since the user was last fetched. */
export function useOpenPortal(): (
  membership: Pick<Membership, 'organizationId' | 'role'>,
) => Promise<void> {
  const dispatch = useAppDispatch();
  const { popToTab } = useAppNavigation();
  const [fetchCurrentUser] = currentUserApi.useLazyGetCurrentUserQuery();

  return async membership => {
    await fetchCurrentUser();
    dispatch(membershipSelected(membership));
    popToTab('Portal');
  };
}
