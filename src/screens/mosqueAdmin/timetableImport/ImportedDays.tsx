import {
  fillIqamahsFromRules,
  getMonthRange,
  type EnteredPrayerDay,
  type IqamahRule,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { PeriodStepper } from '../../../components/common/PeriodStepper';
import { RowGroup } from '../../../components/common/RowGroup';
import { TextButton } from '../../../components/common/TextButton';
import { Column } from '../../../components/layout/Flex';
import { useFormatters } from '../../../hooks/useFormatters';
import { CompactDayHeader, CompactDayRow } from '../timetable/CompactDayRow';

const COLLAPSED_DAY_COUNT = 5;

interface ImportedDaysProps {
  days: EnteredPrayerDay[];
  iqamahRules: IqamahRule[];
}

/** The days as they will be published, one month at a time. */
export function ImportedDays({ days, iqamahRules }: ImportedDaysProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const getMonthDate = (day: EnteredPrayerDay): string => getMonthRange(day.date).startDate;
  const monthDates = [...new Set(days.map(getMonthDate))];
  const monthIndex = Math.min(requestedIndex, monthDates.length - 1);
  const monthDate = monthDates[monthIndex];
  if (!monthDate) {
    return null;
  }
  const monthDays = days.filter(day => getMonthDate(day) === monthDate);
  const visibleDays = isExpanded ? monthDays : monthDays.slice(0, COLLAPSED_DAY_COUNT);

  return (
    <Column gap={8}>
      <RowGroup>
        <Column style={{ padding: 8 }}>
          <PeriodStepper
            label={formatDate(monthDate, 'monthYear')}
            hasPrevious={monthIndex > 0}
            hasNext={monthIndex < monthDates.length - 1}
            onStep={direction => setRequestedIndex(monthIndex + direction)}
          />
        </Column>
        <CompactDayHeader />
        {visibleDays.map(day => (
          <CompactDayRow key={day.date} times={fillIqamahsFromRules(day, iqamahRules)} />
        ))}
        {visibleDays.length < monthDays.length && (
          <TextButton
            label={t('timetableImport.showWholeMonth')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      <AppText variant="caption" color="secondary">
        {t('timetableImport.daysHint')}
      </AppText>
    </Column>
  );
}
