import {
  addCalendarDays,
  getWeekRange,
  isDateInRange,
  type SchoolStructure,
  type Term,
  type TermSchedule,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { PeriodStepper } from '../../../components/common/PeriodStepper';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Column, Row } from '../../../components/layout/Flex';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWide } from '../../../hooks/useIsWide';
import type { OrganizationParams } from '../../../navigation/routeTypes';
import { useSchoolToday } from '../shared/useSchoolToday';
import { DayColumn, type SlotActions } from './DayColumn';
import { listScheduleDays, type ScheduleDay, type ScheduleOwner } from './scheduleDays';

const WIDE_STEPPER_WIDTH = 340;

interface WeekScheduleProps extends OrganizationParams {
  school: SchoolStructure;
  term: Term;
  schedule: TermSchedule;
  owner: ScheduleOwner;
  actions?: SlotActions;
  /** Shown before the week stepper. */
  termPicker?: ReactNode;
}

/** One week of the term: a column per day when wide, and one day at a time on a phone. */
export function WeekSchedule({
  organizationId,
  school,
  term,
  schedule,
  owner,
  actions,
  termPicker,
}: WeekScheduleProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isWide = useIsWide();
  const today = useSchoolToday(organizationId);
  const [date, setDate] = useState(isDateInRange(today, term) ? today : term.startDate);
  const week = getWeekRange(date);
  const days = listScheduleDays(school, schedule, { term, week, owner });
  const selectedDay = days.find(day => day.date >= date) ?? days.at(-1);

  const renderDay = (day: ScheduleDay): ReactNode => (
    <DayColumn
      key={day.date}
      day={day}
      owner={owner}
      subjects={school.subjects}
      isToday={day.date === today}
      actions={actions}
    />
  );

  return (
    <>
      <Row isWrapping gap={12}>
        {termPicker}
        <Column style={{ width: isWide ? WIDE_STEPPER_WIDTH : '100%' }}>
          <PeriodStepper
            label={t('schedule.range', {
              start: formatDate(week.startDate, 'dayMonthShort'),
              end: formatDate(week.endDate, 'dayMonthShort'),
            })}
            hasPrevious={week.startDate > term.startDate}
            hasNext={week.endDate < term.endDate}
            onStep={direction => setDate(addCalendarDays(date, direction * 7))}
          />
        </Column>
      </Row>
      {!selectedDay && <Notice message={t('schedule.noTeachingDays')} />}
      {isWide && <Row align="stretch">{days.map(renderDay)}</Row>}
      {!isWide && selectedDay && (
        <>
          <SegmentedControl
            accessibilityLabel={t('schedule.day')}
            options={days.map(day => ({
              value: day.date,
              label: formatDate(day.date, 'weekdayShort'),
            }))}
            value={selectedDay.date}
            onChange={setDate}
          />
          {renderDay(selectedDay)}
        </>
      )}
    </>
  );
}
