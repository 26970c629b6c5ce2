import { skipToken } from '@reduxjs/toolkit/query';
import {
  findCurrentTerm,
  getMonthRange,
  type CalendarDate,
  type StudentAttendanceRecord,
} from '@riwaq/core';
import type { QueryState } from '../../../../components/states/QueryView';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useGetStudentAttendanceQuery } from '../../../../services/attendanceApi';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';

export interface TermAttendance {
  periodName: string;
  records: StudentAttendanceRecord[];
}

/** The student's records in the term of `date`, or in its month when the school has no terms. */
export function useTermAttendance(
  { organizationId, studentId }: StudentKey,
  date: CalendarDate,
): QueryState<TermAttendance> {
  const { formatDate } = useFormatters();
  const schoolQuery = useGetSchoolQuery(organizationId);
  const terms = schoolQuery.currentData?.terms;
  const { name, startDate, endDate } = findCurrentTerm(terms ?? [], date) ?? {
    name: formatDate(date, 'monthYear'),
    ...getMonthRange(date),
  };
  const query = useGetStudentAttendanceQuery(
    terms ? { organizationId, studentId, startDate, endDate } : skipToken,
  );
  return {
    ...(terms ? query : schoolQuery),
    currentData: query.currentData && { periodName: name, records: query.currentData.records },
  };
}
