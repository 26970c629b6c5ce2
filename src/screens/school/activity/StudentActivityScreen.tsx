import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useGetStudentProfileQuery } from '../../../services/studentRecordsApi';
import { ActivityTimeline } from './ActivityTimeline';

export function StudentActivityScreen({ route }: RouteScreenProps<'StudentActivity'>): ReactNode {
  const { t } = useTranslation();
  const student = useGetStudentProfileQuery(route.params).currentData;
  return (
    <Screen title={t('dashboard.activity.title')} subtitle={student?.name} isScrollable={false}>
      <ActivityTimeline {...route.params} />
    </Screen>
  );
}
