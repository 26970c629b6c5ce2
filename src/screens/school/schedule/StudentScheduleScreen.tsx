import {
  formatSectionName,
  type LinkedStudent,
  type SchoolStructure,
  type Term,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layout/Flex';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import type { OrganizationParams, RouteScreenProps } from '../../../navigation/routeTypes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { scheduleApi, useGetStudentScheduleQuery } from '../../../services/scheduleApi';
import { useAppDispatch } from '../../../store/storeHooks';
import { joinDetails } from '../../../utils/joinDetails';
import { ChildSwitcher } from '../shared/ChildSwitcher';
import { TermPicker } from '../shared/SchoolPickers';
import { SelectedChildView } from '../shared/SelectedChildView';
import { useSelectedChild } from '../shared/useSelectedChild';
import { useScheduleTerm } from './useScheduleTerm';
import { WeekSchedule } from './WeekSchedule';

interface StudentWeekProps extends OrganizationParams {
  school: SchoolStructure;
  term: Term;
  student: LinkedStudent;
}

function NoScheduleState({ student }: { student: LinkedStudent }): ReactNode {
  const { t } = useTranslation();
  const reason = student.status === 'active' ? 'empty' : 'notEnrolled';
  return (
    <EmptyState
      icon="calendar-clock-outline"
      title={t(`schedule.${reason}.title`)}
      message={t(`schedule.${reason}.message`)}
    />
  );
}

function StudentWeek({ student, ...props }: StudentWeekProps): ReactNode {
  const { setParams } = useAppNavigation();
  const query = useGetStudentScheduleQuery({
    organizationId: props.organizationId,
    termId: props.term.id,
    studentId: student.id,
  });
  const termPicker = (
    <TermPicker
      terms={props.school.terms}
      value={props.term.id}
      onChange={termId => setParams({ termId })}
    />
  );

  return (
    <QueryView query={query} placeholder={<LoadingPlaceholder shape="cards" />}>
      {schedule =>
        schedule.slots.length > 0 ? (
          <WeekSchedule
            {...props}
            schedule={schedule}
            termPicker={termPicker}
            owner={{ kind: 'section', id: student.sectionId }}
          />
        ) : (
          <>
            <Row>{termPicker}</Row>
            <NoScheduleState student={student} />
          </>
        )
      }
    </QueryView>
  );
}

export function StudentScheduleScreen({ route }: RouteScreenProps<'StudentSchedule'>): ReactNode {
  const { organizationId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { query, term } = useScheduleTerm(organizationId, route.params.termId);
  const selectedStudent = useSelectedChild(organizationId).student;

  function renderSchedule(school: SchoolStructure, student: LinkedStudent): ReactNode {
    if (!term || student.status !== 'active') {
      return <NoScheduleState student={student} />;
    }
    return (
      <StudentWeek
        key={term.id}
        organizationId={organizationId}
        school={school}
        term={term}
        student={student}
      />
    );
  }

  return (
    <Screen
      title={t('schedule.title')}
      subtitle={
        selectedStudent && joinDetails(selectedStudent.name, formatSectionName(selectedStudent))
      }
      toolbar={<ChildSwitcher organizationId={organizationId} />}
      onRefresh={() => dispatch(scheduleApi.util.invalidateTags(['School']))}
    >
      <SelectedChildView organizationId={organizationId}>
        {student => (
          <QueryView query={query}>{school => renderSchedule(school, student)}</QueryView>
        )}
      </SelectedChildView>
    </Screen>
  );
}
