import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGetStudentProfileQuery } from '../../../../services/studentRecordsApi';
import { StudentMarksView } from './StudentMarksView';

export function StudentMarksScreen({ route }: RouteScreenProps<'StudentMarks'>): ReactNode {
  const { t } = useTranslation();
  const student = useGetStudentProfileQuery(route.params).currentData;
  return (
    <Screen title={t('exams.marks')} subtitle={student?.name} isScrollable={false}>
      <StudentMarksView {...route.params} />
    </Screen>
  );
}
