import { skipToken } from '@reduxjs/toolkit/query';
import {
  addCalendarDays,
  getZonedDate,
  listDates,
  listSlotOccurrences,
  toInstant,
  type CalendarDate,
  type SlotOccurrence,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { useMembership } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { useGetStudentScheduleQuery } from '../../../services/scheduleApi';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import type { StudentKey } from '../../../services/studentRecordsApi';
import { joinDetails } from '../../../utils/joinDetails';

const LOOKAHEAD_DAY_COUNT = 90;

/** The student's next day of lessons, linked to their timetable. */
export function NextLessonsRow({ organizationId, studentId }: StudentKey): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatters();
  const { timeZone } = useMembership(organizationId);
  const now = useNow();
  const today = getZonedDate(now, timeZone);
  const school = useGetSchoolQuery(organizationId).currentData;
  const term = school?.terms.find(({ endDate }) => endDate >= today);
  const schedule = useGetStudentScheduleQuery(
    term ? { organizationId, studentId, termId: term.id } : skipToken,
  ).currentData;

  const listLessons = (date: CalendarDate): SlotOccurrence[] =>
    school && schedule
      ? listSlotOccurrences({ ...school, ...schedule }, date).filter(
          lesson => toInstant(date, lesson.endTime, timeZone) > now,
        )
      : [];
  const dates = listDates({
    startDate: today,
    endDate: addCalendarDays(today, LOOKAHEAD_DAY_COUNT),
  });
  const nextDate = dates.find(date => listLessons(date).length > 0) ?? today;
  const lessons = listLessons(nextDate);
  const isLoaded = term ? schedule !== undefined : school !== undefined;
  const emptyText = isLoaded ? t('schedule.noUpcomingLessons') : undefined;

  return (
    <ListRow
      icon="calendar-clock-outline"
      title={
        joinDetails(...new Set(lessons.map(lesson => lesson.subjectName))) || t('schedule.title')
      }
      subtitle={
        lessons[0]
          ? t('common.dateAndTime', {
              date: formatRelativeDate(nextDate, today),
              time: formatTime(lessons[0].startTime),
            })
          : emptyText
      }
      to={{ screen: 'StudentSchedule', params: { organizationId, termId: term?.id } }}
    />
  );
}
