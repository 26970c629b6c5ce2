import type { CalendarDate } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { Row } from '../../../components/layout/Flex';
import { BlocksPlaceholder } from '../../../components/states/BlocksPlaceholder';
import { useIsWide } from '../../../hooks/useIsWide';
import { WeekPicker, WeekStepper } from '../shared/WeekPicker';
import { DayColumn, type SlotActions } from './DayColumn';
import type { ClassSubject } from './getSubjectTone';
import {
  getScheduleDay,
  listScheduleDays,
  type OwnerSchedule,
  type ScheduleDay,
} from './scheduleDays';
import { TermButton } from './TermButton';

export const SCHEDULE_PLACEHOLDER = (
  <BlocksPlaceholder
    heights={[116, 280]}
    wideColumns={[
      [44, 370],
      [44, 370],
      [44, 370],
      [44, 370],
    ]}
  />
);

interface WeekScheduleProps extends OwnerSchedule {
  date: CalendarDate;
  today: CalendarDate;
  subjects: ClassSubject[];
  actions?: SlotActions;
  onDateChange: (date: CalendarDate) => void;
}

/** One week of the term: a column per day when wide, and one day at a time on a phone. */
export function WeekSchedule({
  date,
  today,
  subjects,
  actions,
  onDateChange,
  ...ownerSchedule
}: WeekScheduleProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { school, term, owner } = ownerSchedule;
  const days = listScheduleDays(ownerSchedule, date);
  const stepperProps = {
    date,
    minDate: term.startDate,
    maxDate: term.endDate,
    accessory: <TermButton terms={school.terms} term={term} />,
    onChange: onDateChange,
  };

  const renderDay = (day: ScheduleDay): ReactNode => (
    <DayColumn
      key={day.date}
      day={day}
      owner={owner}
      subjects={subjects}
      isToday={day.date === today}
      actions={actions}
    />
  );

  if (isWide) {
    return (
      <>
        <WeekStepper {...stepperProps} />
        {days.length === 0 && <Notice message={t('schedule.noTeachingDays')} />}
        <Row align="stretch">{days.map(renderDay)}</Row>
      </>
    );
  }
  return (
    <>
      <WeekPicker
        {...stepperProps}
        today={today}
        hasClasses={dayDate => days.some(day => day.date === dayDate && day.slots.length > 0)}
      />
      {renderDay(getScheduleDay(ownerSchedule, date))}
    </>
  );
}
