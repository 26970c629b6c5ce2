import { addCalendarDays, listDates, listTeachingClasses, type TeachingSchool } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { TeachingClassList } from '../attendance/today/TeachingClassList';

const LOOKAHEAD_DAY_COUNT = 60;

/** Today's classes, or else those of the next date that has any. */
export function TeachingDay({ school }: { school: TeachingSchool }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday(school.timeZone);
  const params = { organizationId: school.organizationId };
  const date = listDates({
    startDate: today,
    endDate: addCalendarDays(today, LOOKAHEAD_DAY_COUNT),
  }).find(candidate => listTeachingClasses(school, candidate).length > 0);

  if (!date) {
    return (
      <Section title={t('schedule.title')}>
        <RowGroup>
          <ListRow
            icon="calendar-clock-outline"
            tone="neutral"
            title={t('schedule.noLessons')}
            subtitle={t('schedule.empty.message')}
          />
        </RowGroup>
      </Section>
    );
  }

  const isToday = date === today;
  return (
    <Section
      title={
        isToday ? t('attendance.today.title') : formatRelativeDate(date, today, 'weekdayDayMonth')
      }
      action={
        isToday
          ? { label: t('attendance.allRegisters'), to: { screen: 'Attendance', params } }
          : { label: t('schedule.title'), to: { screen: 'Schedule', params } }
      }
    >
      <TeachingClassList isUpcoming={!isToday} classes={listTeachingClasses(school, date)} />
    </Section>
  );
}
