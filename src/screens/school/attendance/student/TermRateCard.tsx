import { findCurrentTerm, getMonthRange, type CalendarDate, type Term } from '@riwaq/core';
import type { ReactNode } from 'react';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { OrganizationParams } from '../../../../navigation/routeTypes';
import { useGetStudentAttendanceQuery } from '../../../../services/attendanceApi';
import { AttendanceRateCard } from '../AttendanceRateCard';

interface TermRateCardProps extends OrganizationParams {
  studentId: string;
  terms: Term[];
  date: CalendarDate;
}

/** The student's rate in the term of `date`, or in its month when the school has no terms. */
export function TermRateCard({
  organizationId,
  studentId,
  terms,
  date,
}: TermRateCardProps): ReactNode {
  const { formatDate } = useFormatters();
  const { name, startDate, endDate } = findCurrentTerm(terms, date) ?? {
    name: formatDate(date, 'monthYear'),
    ...getMonthRange(date),
  };
  const query = useGetStudentAttendanceQuery({ organizationId, studentId, startDate, endDate });
  const placeholder = (
    <LoadingPlaceholder>
      <PlaceholderBlock height={164} />
    </LoadingPlaceholder>
  );
  return (
    <QueryView query={query} placeholder={placeholder} isCompact>
      {({ records }) => (
        <AttendanceRateCard title={name} statuses={records.map(record => record.status)} />
      )}
    </QueryView>
  );
}
