import {
  findHoliday,
  findMostSevereStatus,
  getEarlierDate,
  getMonthRange,
  type CalendarDate,
  type SchoolStructure,
  type StudentAttendance,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { Card } from '../../../../components/common/Card';
import { Column } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import type { OrganizationParams } from '../../../../navigation/routeTypes';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useGetStudentAttendanceQuery } from '../../../../services/attendanceApi';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { MonthCalendar } from '../MonthCalendar';
import { MonthStepper } from '../MonthStepper';
import { AttendanceDay } from './AttendanceDay';
import { MonthExceptions } from './MonthExceptions';
import { TermRateCard } from './TermRateCard';

interface StudentAttendanceViewProps extends OrganizationParams {
  studentId: string;
  /** Any date of the month that is shown. */
  date: CalendarDate;
}

export function StudentAttendanceView({
  organizationId,
  studentId,
  date,
}: StudentAttendanceViewProps): ReactNode {
  const { setParams } = useAppNavigation();
  const today = useSchoolToday(organizationId);
  const month = getMonthRange(date);
  const schoolQuery = useGetSchoolQuery(organizationId);
  const monthQuery = useGetStudentAttendanceQuery({ organizationId, studentId, ...month });
  const placeholder = (
    <LoadingPlaceholder>
      <PlaceholderBlock height={266} />
    </LoadingPlaceholder>
  );

  function renderCalendar(
    { holidays }: SchoolStructure,
    { records }: StudentAttendance,
  ): ReactNode {
    return (
      <MonthCalendar
        date={date}
        renderDay={dayDate => (
          <AttendanceDay
            date={dayDate}
            status={findMostSevereStatus(
              records.filter(record => record.date === dayDate).map(record => record.status),
            )}
            holidayName={findHoliday(holidays, dayDate)?.name}
            isToday={dayDate === today}
          />
        )}
      />
    );
  }

  return (
    <QueryView query={schoolQuery} placeholder={<LoadingPlaceholder shape="cards" />}>
      {school => (
        <Grid wideColumnCount={2} gap={16}>
          <Column>
            <TermRateCard
              organizationId={organizationId}
              studentId={studentId}
              terms={school.terms}
              date={getEarlierDate(month.endDate, today)}
            />
            <Card padding={12}>
              <MonthStepper
                date={date}
                today={today}
                onChange={value => setParams({ date: value })}
              />
              <QueryView query={monthQuery} placeholder={placeholder} isCompact>
                {attendance => renderCalendar(school, attendance)}
              </QueryView>
            </Card>
          </Column>
          {monthQuery.currentData && <MonthExceptions records={monthQuery.currentData.records} />}
        </Grid>
      )}
    </QueryView>
  );
}
