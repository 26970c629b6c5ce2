import {
  calculateAttendanceRate,
  countAttendanceStatuses,
  formatAttendanceRate,
  formatPercentage,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatisticTile } from '../../../components/common/StatisticTile';
import { BlocksPlaceholder } from '../../../components/states/BlocksPlaceholder';
import { useGetStudentLessonSummaryQuery } from '../../../services/assignmentsApi';
import type { StudentKey } from '../../../services/studentRecordsApi';
import { useTermAttendance } from '../attendance/student/useTermAttendance';
import { getLastEnrolledDate } from '../shared/getLastEnrolledDate';
import { useSchoolToday } from '../shared/useSchoolToday';
import type { LinkedStudentProps } from './linkedStudentProps';

export function AttendanceRateTile({ organizationId, student }: LinkedStudentProps): ReactNode {
  const { t } = useTranslation();
  const today = useSchoolToday(organizationId);
  const { currentData, error } = useTermAttendance(
    { organizationId, studentId: student.id },
    getLastEnrolledDate(student, today),
  );
  if (!currentData && !error) {
    return <BlocksPlaceholder heights={[70]} />;
  }
  const statuses = currentData?.records.map(record => record.status) ?? [];
  return (
    <StatisticTile
      icon="calendar-check-outline"
      tone="success"
      label={t('attendance.title')}
      value={formatAttendanceRate(calculateAttendanceRate(countAttendanceStatuses(statuses)))}
      to={{ screen: 'ChildAttendance', params: { organizationId } }}
    />
  );
}

export function AssignmentAverageTile(studentKey: StudentKey): ReactNode {
  const { t } = useTranslation();
  const { currentData, isError } = useGetStudentLessonSummaryQuery(studentKey);
  if (!currentData && !isError) {
    return <BlocksPlaceholder heights={[70]} />;
  }
  return (
    <StatisticTile
      icon="book-open-page-variant-outline"
      tone="success"
      label={t('lessons.title')}
      value={currentData?.total ? formatPercentage(currentData.total) : '–'}
      to={{ screen: 'FamilyAssignments', params: { organizationId: studentKey.organizationId } }}
    />
  );
}
