import { createSelector } from '@reduxjs/toolkit';
import {
  translateUnnamedMosque,
  type CurrentUser,
  type Language,
  type Membership,
  type OrganizationSummary,
  type Role,
} from '@riwaq/core';
import { currentUserApi } from '../services/currentUserApi';
import type { RootState } from '../store/rootReducer';
import { useAppSelector } from '../store/storeHooks';
import { useLanguage } from './useLanguage';

const selectCurrentUser = currentUserApi.endpoints.getCurrentUser.select();
const selectFollows = currentUserApi.endpoints.getFollowedOrganizations.select();
const selectFollowedOrganizations = createSelector(
  (state: RootState) => selectFollows(state).data?.items,
  (_state: RootState, language: Language) => language,
  (items = [], language) => items.map(item => translateUnnamedMosque(item, language)),
);

export function useIsSignedIn(): boolean {
  return useAppSelector(state => state.session.userId !== null);
}

/** Undefined for a guest. Always defined on a route whose access is not `public`. */
export function useCurrentUser(): CurrentUser | undefined {
  return useAppSelector(state => selectCurrentUser(state).data);
}

export function useFollowedOrganizations(): OrganizationSummary[] {
  const language = useLanguage();
  return useAppSelector(state => selectFollowedOrganizations(state, language));
}

/** The summary stored on the device. Undefined unless the user follows `organizationId`. */
export function useFollowedOrganization(
  organizationId: string | null | undefined,
): OrganizationSummary | undefined {
  return useFollowedOrganizations().find(organization => organization.id === organizationId);
}

export function useHomeMosque(): OrganizationSummary | undefined {
  return useFollowedOrganization(useCurrentUser()?.homeMosqueId);
}

export function useHasRole(organizationId: string, roles: readonly Role[]): boolean {
  const memberships = useCurrentUser()?.memberships ?? [];
  return memberships.some(
    membership => membership.organizationId === organizationId && roles.includes(membership.role),
  );
}

/** The membership chosen in the Portal, or else the first; limited to `organizationId` if given. */
export function useActiveMembership(organizationId?: string): Membership | undefined {
  const selection = useAppSelector(state => state.session.selectedMembership);
  const memberships = (useCurrentUser()?.memberships ?? []).filter(
    membership => !organizationId || membership.organizationId === organizationId,
  );
  return (
    memberships.find(
      membership =>
        membership.organizationId === selection?.organizationId &&
        membership.role === selection.role,
    ) ?? memberships[0]
  );
}

/** For a screen whose route requires a role in `organizationId`. */
export function useMembership(organizationId: string): Membership {
  const membership = useActiveMembership(organizationId);
  if (!membership) {
    throw new Error(`The user has no membership in organizationId ${organizationId}`);
  }
  return membership;
}
