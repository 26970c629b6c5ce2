import type { Role } from '@riwaq/core';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { useActiveMembership, useCurrentUser } from '../../hooks/useCurrentUser';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { MosqueOverview } from '../mosqueAdmin/overview/MosqueOverview';
import { OperatorScreen } from '../operator/OperatorScreen';
import { SchoolAdminHome } from '../school/admin/SchoolAdminHome';
import { FamilyHome } from '../school/family/FamilyHome';
import { TeacherHome } from '../school/teacher/TeacherHome';
import type { PortalHomeProps } from './PortalHomeLayout';

const PORTAL_HOMES: Record<Role, ComponentType<PortalHomeProps>> = {
  mosque_admin: MosqueOverview,
  school_admin: SchoolAdminHome,
  teacher: TeacherHome,
  parent: FamilyHome,
  student: FamilyHome,
};

export function PortalScreen({ route }: RouteScreenProps<'Portal'>): ReactNode {
  const { t } = useTranslation();
  const membership = useActiveMembership();
  const isOperator = useCurrentUser()?.isOperator;

  if (!membership && isOperator) {
    return <OperatorScreen route={route} />;
  }
  if (!membership) {
    return (
      <Screen title={t('navigation.portal')}>
        <EmptyState
          icon="school-outline"
          title={t('navigation.noRole.title')}
          message={t('navigation.noRole.message')}
          action={{ label: t('team.join.title'), to: { screen: 'JoinOrganization' } }}
          secondaryAction={{
            label: t('onboarding.register.title'),
            to: { screen: 'RegisterOrganization' },
          }}
        />
      </Screen>
    );
  }
  const PortalHome = PORTAL_HOMES[membership.role];
  return <PortalHome key={membership.organizationId + membership.role} membership={membership} />;
}
