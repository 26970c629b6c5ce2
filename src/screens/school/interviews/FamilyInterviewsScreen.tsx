import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useGetStudentAgendaQuery } from '../../../services/interviewsApi';
import { childSelected } from '../../../store/familySlice';
import { useAppDispatch } from '../../../store/storeHooks';
import { ChildSwitcher } from '../shared/ChildSwitcher';
import { describeLinkedStudent } from '../shared/describeLinkedStudent';
import { SelectedChildView } from '../shared/SelectedChildView';
import { useSelectedChild } from '../shared/useSelectedChild';
import { FamilyAgenda } from './FamilyAgenda';

export function FamilyInterviewsScreen({ route }: RouteScreenProps<'FamilyInterviews'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { organizationId, studentId: linkedStudentId } = route.params;
  const selectedStudent = useSelectedChild(organizationId).student;
  const studentId = selectedStudent?.id;
  const query = useGetStudentAgendaQuery(studentId ? { organizationId, studentId } : skipToken);

  useEffect(() => {
    if (linkedStudentId) {
      dispatch(childSelected(linkedStudentId));
    }
  }, [dispatch, linkedStudentId]);

  return (
    <Screen
      title={t('interviews.title')}
      subtitle={selectedStudent && describeLinkedStudent(selectedStudent)}
      toolbar={<ChildSwitcher organizationId={organizationId} />}
      onRefresh={studentId ? query.refetch : undefined}
    >
      <SelectedChildView organizationId={organizationId}>
        {student => (
          <QueryView
            query={query}
            placeholder={<LoadingPlaceholder shape="cards" wideColumnCount={2} />}
          >
            {agenda => (
              <FamilyAgenda organizationId={organizationId} student={student} agenda={agenda} />
            )}
          </QueryView>
        )}
      </SelectedChildView>
    </Screen>
  );
}
