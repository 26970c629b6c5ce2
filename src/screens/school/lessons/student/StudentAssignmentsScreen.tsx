import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGetStudentProfileQuery } from '../../../../services/studentRecordsApi';
import { StudentAssignmentsView } from './StudentAssignmentsView';

export function StudentAssignmentsScreen({
  route,
}: RouteScreenProps<'StudentAssignments'>): ReactNode {
  const { t } = useTranslation();
  const student = useGetStudentProfileQuery(route.params).currentData;
  return (
    <Screen title={t('lessons.title')} subtitle={student?.name} isScrollable={false}>
      <StudentAssignmentsView {...route.params} />
    </Screen>
  );
}
