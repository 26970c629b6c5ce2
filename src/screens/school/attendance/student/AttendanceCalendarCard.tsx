import {
  findHoliday,
  findMostSevereStatus,
  getMonthRange,
  type CalendarDate,
  type StudentAttendance,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { Card } from '../../../../components/common/Card';
import { Notice } from '../../../../components/common/Notice';
import { BlocksPlaceholder } from '../../../../components/states/BlocksPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useGetStudentAttendanceQuery } from '../../../../services/attendanceApi';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { useDateRangeFormatter } from '../../shared/useDateRangeFormatter';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { MonthCalendar } from '../MonthCalendar';
import { MonthStepper } from '../MonthStepper';
import { AttendanceDay } from './AttendanceDay';

interface AttendanceCalendarCardProps extends StudentKey {
  /** Any date of the month that is shown. */
  date: CalendarDate;
}

export function AttendanceCalendarCard({
  date,
  ...studentKey
}: AttendanceCalendarCardProps): ReactNode {
  const { setParams } = useAppNavigation();
  const formatDateRange = useDateRangeFormatter();
  const today = useSchoolToday(studentKey.organizationId);
  const month = getMonthRange(date);
  const query = useGetStudentAttendanceQuery({ ...studentKey, ...month });
  const school = useGetSchoolQuery(studentKey.organizationId).currentData;
  const holidays = (school?.holidays ?? []).filter(
    ({ startDate, endDate }) => startDate <= month.endDate && endDate >= month.startDate,
  );

  function renderCalendar({ records }: StudentAttendance): ReactNode {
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
    <Card padding={12}>
      <MonthStepper date={date} today={today} onChange={value => setParams({ date: value })} />
      <QueryView query={query} placeholder={<BlocksPlaceholder heights={[266]} />} isCompact>
        {renderCalendar}
      </QueryView>
      {holidays.map(holiday => (
        <Notice
          key={holiday.id}
          tone="neutral"
          icon="beach"
          message={joinDetails(holiday.name, formatDateRange(holiday))}
        />
      ))}
    </Card>
  );
}
