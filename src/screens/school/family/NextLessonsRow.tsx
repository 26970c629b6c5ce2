import { skipToken } from '@reduxjs/toolkit/query';
import {
  addCalendarDays,
  findUnfinishedTerm,
  getLaterDate,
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
import { joinDetails } from '../../../utils/joinDetails';
import type { LinkedStudentProps } from './linkedStudentProps';

const LOOKAHEAD_DAY_COUNT = 90;

/** The student's next day of lessons, linked to their timetable. */
export function NextLessonsRow({ organizationId, student }: LinkedStudentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate, formatTime } = useFormatters();
  const { timeZone } = useMembership(organizationId);
  const now = useNow();
  const today = getZonedDate(now, timeZone);
  const startDate = getLaterDate(today, student.enrolments.at(-1)?.joinedOn ?? today);
  const school = useGetSchoolQuery(organizationId).currentData;
  const term = school && findUnfinishedTerm(school.terms, startDate);
  const schedule = useGetStudentScheduleQuery(
    term ? { organizationId, studentId: student.id, termId: term.id } : skipToken,
  ).currentData;

  const listLessons = (date: CalendarDate): SlotOccurrence[] =>
    school && schedule
      ? listSlotOccurrences({ ...school, ...schedule }, date).filter(
          lesson => toInstant(date, lesson.endTime, timeZone) > now,
        )
      : [];
  const dates = listDates({
    startDate,
    endDate: addCalendarDays(startDate, LOOKAHEAD_DAY_COUNT),
  });
  const nextDate = dates.find(date => listLessons(date).length > 0) ?? today;
  const lessons = listLessons(nextDate);
  const isLoaded = term ? schedule !== undefined : school !== undefined;
  const noLessonsText =
    term && term.startDate > today
      ? t('schedule.termStarts', { name: term.name, date: formatDate(term.startDate) })
      : t('schedule.noUpcomingLessons');
  const emptyText = isLoaded ? noLessonsText : undefined;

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
