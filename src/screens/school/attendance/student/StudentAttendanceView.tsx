import { getEarlierDate, getMonthRange, type CalendarDate } from '@riwaq/core';
import type { ReactNode } from 'react';
import { Column } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { BlocksPlaceholder } from '../../../../components/states/BlocksPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useIsWide } from '../../../../hooks/useIsWide';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { AttendanceCalendarCard } from './AttendanceCalendarCard';
import { RegisterRatesSection } from './RegisterRatesSection';
import { TermExceptions } from './TermExceptions';
import { TermRateCard } from './TermRateCard';
import { useTermAttendance } from './useTermAttendance';

export const ATTENDANCE_PLACEHOLDER = (
  <BlocksPlaceholder heights={[164, 350]} wideColumns={[[164, 290], [400]]} />
);

interface StudentAttendanceViewProps extends StudentKey {
  /** Any date of the month that is shown. */
  date: CalendarDate;
}

export function StudentAttendanceView({
  date,
  ...studentKey
}: StudentAttendanceViewProps): ReactNode {
  const isWide = useIsWide();
  const today = useSchoolToday(studentKey.organizationId);
  const schoolQuery = useGetSchoolQuery(studentKey.organizationId);
  const termQuery = useTermAttendance(
    studentKey,
    getEarlierDate(getMonthRange(date).endDate, today),
  );
  const calendar = <AttendanceCalendarCard {...studentKey} date={date} />;

  return (
    <QueryView query={schoolQuery} placeholder={ATTENDANCE_PLACEHOLDER}>
      {() => (
        <Grid wideColumnCount={2} gap={16}>
          <Column>
            <TermRateCard query={termQuery} />
            {termQuery.currentData && <RegisterRatesSection {...termQuery.currentData} />}
            {!isWide && calendar}
            {termQuery.currentData && <TermExceptions {...termQuery.currentData} />}
          </Column>
          {isWide && calendar}
        </Grid>
      )}
    </QueryView>
  );
}
