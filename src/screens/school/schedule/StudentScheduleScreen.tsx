import {
  type CalendarDate,
  type LinkedStudent,
  type SchoolStructure,
  type Term,
  type TermSchedule,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layout/Flex';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import type { OrganizationParams, RouteScreenProps } from '../../../navigation/routeTypes';
import { scheduleApi, useGetStudentScheduleQuery } from '../../../services/scheduleApi';
import { useAppDispatch } from '../../../store/storeHooks';
import { ChildSwitcher } from '../shared/ChildSwitcher';
import { describeLinkedStudent } from '../shared/describeLinkedStudent';
import { SelectedChildView } from '../shared/SelectedChildView';
import { useSchoolToday } from '../shared/useSchoolToday';
import { useSelectedChild } from '../shared/useSelectedChild';
import { getShownDate, type ScheduleOwner } from './scheduleDays';
import { SubjectsSection } from './SubjectsSection';
import { TermButton } from './TermButton';
import { useScheduleTerm } from './useScheduleTerm';
import { SCHEDULE_PLACEHOLDER, WeekSchedule } from './WeekSchedule';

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

function StudentWeek({ organizationId, school, term, student }: StudentWeekProps): ReactNode {
  const today = useSchoolToday(organizationId);
  const query = useGetStudentScheduleQuery({
    organizationId,
    termId: term.id,
    studentId: student.id,
  });
  const [chosenDate, setChosenDate] = useState<CalendarDate>();
  const owner: ScheduleOwner = { kind: 'section', id: student.sectionId };

  function renderSchedule(schedule: TermSchedule): ReactNode {
    const ownerSchedule = { school, term, schedule, owner };
    if (schedule.slots.length > 0) {
      return (
        <WeekSchedule
          {...ownerSchedule}
          date={getShownDate(ownerSchedule, chosenDate, today)}
          today={today}
          subjects={school.subjects}
          onDateChange={setChosenDate}
        />
      );
    }
    return (
      <>
        <Row>
          <TermButton terms={school.terms} term={term} />
        </Row>
        <NoScheduleState student={student} />
      </>
    );
  }

  return (
    <>
      <QueryView query={query} placeholder={SCHEDULE_PLACEHOLDER}>
        {renderSchedule}
      </QueryView>
      <SubjectsSection school={school} owner={owner} />
    </>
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
      <StudentWeek organizationId={organizationId} school={school} term={term} student={student} />
    );
  }

  return (
    <Screen
      title={t('schedule.title')}
      subtitle={selectedStudent && describeLinkedStudent(selectedStudent)}
      toolbar={<ChildSwitcher organizationId={organizationId} />}
      onRefresh={() => dispatch(scheduleApi.util.invalidateTags(['School']))}
    >
      <SelectedChildView organizationId={organizationId} placeholder={SCHEDULE_PLACEHOLDER}>
        {student => (
          <QueryView query={query} placeholder={SCHEDULE_PLACEHOLDER}>
            {school => renderSchedule(school, student)}
          </QueryView>
        )}
      </SelectedChildView>
    </Screen>
  );
}
