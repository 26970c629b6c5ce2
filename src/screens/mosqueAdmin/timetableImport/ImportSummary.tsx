import type { CalendarDate, EnteredPrayerDay } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { Column, Row } from '../../../components/layout/Flex';
import { useFormatters } from '../../../hooks/useFormatters';
import { describePeriod } from '../timetableRules/describePeriod';

interface ImportSummaryProps {
  days: EnteredPrayerDay[];
  enteredDates: CalendarDate[];
}

export function ImportSummary({ days, enteredDates }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const startDate = days[0]?.date;
  const endDate = days.at(-1)?.date;
  if (!startDate || !endDate) {
    return null;
  }
  const enteredDateSet = new Set(enteredDates);
  const replacedCount = days.filter(day => enteredDateSet.has(day.date)).length;

  return (
    <Card>
      <Row gap={16}>
        <IconTile icon="calendar-check-outline" size={56} />
        <Column isExpanded gap={4} align="flex-start">
          <AppText variant="title">{t('timetableImport.dayCount', { count: days.length })}</AppText>
          <AppText variant="caption" color="secondary">
            {describePeriod({ startDate, endDate }, formatters)}
          </AppText>
          {replacedCount > 0 ? (
            <StatusLabel
              tone="warning"
              icon="swap-horizontal"
              label={t('timetableImport.replacedCount', { count: replacedCount })}
            />
          ) : (
            <StatusLabel tone="success" icon="check" label={t('timetableImport.replacesNothing')} />
          )}
        </Column>
      </Row>
    </Card>
  );
}
