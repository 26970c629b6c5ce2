import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { useMembership } from '../../hooks/useCurrentUser';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { PortalShortcuts } from './PortalShortcuts';

export function PortalMenuScreen({ route }: RouteScreenProps<'PortalMenu'>): ReactNode {
  const { t } = useTranslation();
  const membership = useMembership(route.params.organizationId);
  return (
    <Screen title={t('dashboard.manage')} subtitle={membership.organizationName}>
      <PortalShortcuts membership={membership} />
    </Screen>
  );
}
