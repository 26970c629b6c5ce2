import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/states/EmptyState';
import { useHasRole } from '../../../hooks/useCurrentUser';
import type { OrganizationParams } from '../../../navigation/routeTypes';

interface NoSectionsStateProps extends OrganizationParams {
  /** An admin is led to the classes instead. */
  teacherMessage: string;
}

export function NoSectionsState({
  organizationId,
  teacherMessage,
}: NoSectionsStateProps): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useHasRole(organizationId, ['school_admin']);
  return (
    <EmptyState
      icon="google-classroom"
      title={t('school.classes.empty.title')}
      message={isAdmin ? t('school.classes.empty.message') : teacherMessage}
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
