import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import { BlocksPlaceholder } from '../../../../components/states/BlocksPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { NoAssignedStudentsState } from '../NoAssignedStudentsState';
import { useMarkingSheet } from '../useMarkingSheet';
import { MarkingLayout } from './MarkingLayout';

export function MarkingScreen({ route }: RouteScreenProps<'Marking'>): ReactNode {
  const { t } = useTranslation();
  const { assignmentId, studentId } = route.params;
  const query = useMarkingSheet(route.params);
  const sheet = query.currentData;

  if (sheet && sheet.students.length > 0) {
    return (
      <MarkingLayout
        key={`${assignmentId}:${studentId}`}
        sheet={sheet}
        initialStudentId={studentId}
      />
    );
  }

  return (
    <Screen title={t('lessons.marking.title')}>
      <QueryView
        query={query}
        placeholder={
          <BlocksPlaceholder heights={[128, 280, 48]} wideColumns={[[480], [128, 280, 48]]} />
        }
      >
        {() => <NoAssignedStudentsState />}
      </QueryView>
    </Screen>
  );
}
