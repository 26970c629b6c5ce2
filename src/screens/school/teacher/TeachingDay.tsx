import {
  addCalendarDays,
  findHoliday,
  listDates,
  listTeachingClasses,
  type TeachingSchool,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../../components/layout/Grid';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWide } from '../../../hooks/useIsWide';
import { useToday } from '../../../hooks/useNow';
import { TeachingClassList } from '../attendance/today/TeachingClassList';
import { NextRegisterCard } from './NextRegisterCard';

const LOOKAHEAD_DAY_COUNT = 60;

export function TeachingDay({ school }: { school: TeachingSchool }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const isWide = useIsWide();
  const today = useToday(school.timeZone);
  const params = { organizationId: school.organizationId };
  const classes = listTeachingClasses(school, today);
  const nextDate = listDates({
    startDate: addCalendarDays(today, 1),
    endDate: addCalendarDays(today, LOOKAHEAD_DAY_COUNT),
  }).find(date => listTeachingClasses(school, date).length > 0);

  return (
    <>
      <NextRegisterCard
        today={today}
        holidayName={findHoliday(school.holidays, today)?.name}
        classes={classes}
      />
      <Grid wideColumnCount={2} gap={16}>
        {classes.length > 0 && (
          <Section
            title={t('attendance.today.title')}
            action={{ label: t('attendance.allRegisters'), to: { screen: 'Attendance', params } }}
          >
            <TeachingClassList classes={classes} />
          </Section>
        )}
        {nextDate !== undefined && (isWide || classes.length === 0) && (
          <Section
            title={formatRelativeDate(nextDate, today, 'weekdayDayMonth')}
            action={{ label: t('schedule.title'), to: { screen: 'Schedule', params } }}
          >
            <TeachingClassList isUpcoming classes={listTeachingClasses(school, nextDate)} />
          </Section>
        )}
      </Grid>
    </>
  );
}
