import { skipToken } from '@reduxjs/toolkit/query';
import {
  calculateAttendanceRate,
  countAttendanceStatuses,
  findCurrentTerm,
  formatAttendanceRate,
  formatPercentage,
  getMonthRange,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatisticTile } from '../../../components/common/StatisticTile';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../components/states/LoadingPlaceholder';
import { useGetStudentLessonSummaryQuery } from '../../../services/assignmentsApi';
import { useGetStudentAttendanceQuery } from '../../../services/attendanceApi';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import type { StudentKey } from '../../../services/studentRecordsApi';
import { useSchoolToday } from '../shared/useSchoolToday';

function TilePlaceholder(): ReactNode {
  return (
    <LoadingPlaceholder>
      <PlaceholderBlock height={70} />
    </LoadingPlaceholder>
  );
}

/** The rate in the current term, or in the current month when the school has no terms. */
export function AttendanceRateTile({ organizationId, studentId }: StudentKey): ReactNode {
  const { t } = useTranslation();
  const today = useSchoolToday(organizationId);
  const schoolQuery = useGetSchoolQuery(organizationId);
  const terms = schoolQuery.currentData?.terms;
  const { startDate, endDate } = findCurrentTerm(terms ?? [], today) ?? getMonthRange(today);
  const { currentData, isError } = useGetStudentAttendanceQuery(
    terms ? { organizationId, studentId, startDate, endDate } : skipToken,
  );
  if (!currentData && !isError && !schoolQuery.isError) {
    return <TilePlaceholder />;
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
    return <TilePlaceholder />;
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
