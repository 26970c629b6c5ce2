import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components/states/EmptyState';
import { useHasRole } from '../../../../hooks/useCurrentUser';
import type { OrganizationParams } from '../../../../navigation/routeTypes';

export function NoSectionsState({ organizationId }: OrganizationParams): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useHasRole(organizationId, ['school_admin']);
  return (
    <EmptyState
      icon="google-classroom"
      title={t('school.classes.empty.title')}
      message={t(isAdmin ? 'school.classes.empty.message' : 'attendance.noSectionsForTeacher')}
      action={
        isAdmin
          ? {
              label: t('school.classes.title'),
              to: { screen: 'Classes', params: { organizationId } },
            }
          : undefined
      }
    />
  );
}
