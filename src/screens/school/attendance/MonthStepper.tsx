import { getMonthRange, type CalendarDate } from '@riwaq/core';
import type { ReactNode } from 'react';
import { PeriodStepper } from '../../../components/common/PeriodStepper';
import { useFormatters } from '../../../hooks/useFormatters';

interface MonthStepperProps {
  /** Any date of the month that is shown. */
  date: CalendarDate;
  /** Its month is the last that can be shown. */
  today: CalendarDate;
  onChange: (firstDate: CalendarDate) => void;
}

export function MonthStepper({ date, today, onChange }: MonthStepperProps): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <PeriodStepper
      label={formatDate(date, 'monthYear')}
      hasNext={getMonthRange(date).endDate < today}
      onStep={direction => onChange(getMonthRange(date, direction).startDate)}
    />
  );
}
