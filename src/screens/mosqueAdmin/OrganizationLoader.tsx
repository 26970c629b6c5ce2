import type { OrganizationDetail } from '@riwaq/core';
import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ErrorState } from '../../components/states/ErrorState';
import { LoadingPlaceholder } from '../../components/states/LoadingPlaceholder';
import { useGetOrganizationQuery } from '../../services/organizationsApi';

export interface OrganizationEditorProps {
  organization: OrganizationDetail;
}

interface OrganizationLoaderProps {
  organizationId: string;
  title: string;
  /** Renders a whole screen. */
  children: (organization: OrganizationDetail, refetch: () => unknown) => ReactNode;
}

/** Shows a loading or error screen until an editor can start from the organization's values. */
export function OrganizationLoader({
  organizationId,
  title,
  children,
}: OrganizationLoaderProps): ReactNode {
  const query = useGetOrganizationQuery(organizationId);

  if (query.currentData) {
    return children(query.currentData, query.refetch);
  }
  return (
    <Screen title={title}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <LoadingPlaceholder shape="cards" />
      )}
    </Screen>
  );
}
