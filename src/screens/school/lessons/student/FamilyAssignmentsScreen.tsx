import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { ChildScreen } from '../../shared/ChildScreen';
import { StudentAssignmentsView } from './StudentAssignmentsView';

export function FamilyAssignmentsScreen({
  route,
}: RouteScreenProps<'FamilyAssignments'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChildScreen organizationId={route.params.organizationId} title={t('lessons.title')}>
      {studentKey => <StudentAssignmentsView {...studentKey} />}
    </ChildScreen>
  );
}
