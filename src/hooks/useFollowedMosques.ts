import type { OrganizationSummary } from '@riwaq/core';
import { useFollowedOrganizations, useHomeMosque } from './useCurrentUser';

/** Without schools, and with the home mosque first. */
export function useFollowedMosques(): OrganizationSummary[] {
  const homeMosque = useHomeMosque();
  const otherMosques = useFollowedOrganizations().filter(
    organization => organization.type === 'mosque' && organization !== homeMosque,
  );
  return homeMosque ? [homeMosque, ...otherMosques] : otherMosques;
}
