import type { OrganizationDetail } from '@riwaq/core';
import { useEffect, useState, type ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ErrorState } from '../../components/states/ErrorState';
import { useGetOrganizationQuery } from '../../services/organizationsApi';

export interface OrganizationEditorProps {
  organization: OrganizationDetail;
}

interface OrganizationLoaderProps {
  organizationId: string;
  title: string;
  placeholder: ReactNode;
  /** Renders a whole screen. */
  children: (organization: OrganizationDetail) => ReactNode;
}

/** Shows a loading or error screen until an editor can start from the organization's values. */
export function OrganizationLoader({
  organizationId,
  title,
  placeholder,
  children,
}: OrganizationLoaderProps): ReactNode {
  const { currentData, error, refetch } = useGetOrganizationQuery(organizationId);
  const [hasRefetched, setHasRefetched] = useState(false);

  // A form that started from cached values would overwrite another admin's later changes.
  useEffect(() => {
    refetch().then(() => setHasRefetched(true));
  }, [refetch]);

  if (hasRefetched && currentData) {
    return children(currentData);
  }
  return (
    <Screen title={title}>
      {hasRefetched && error ? <ErrorState error={error} onRetry={refetch} /> : placeholder}
    </Screen>
  );
}
