import { calendarDateSchema, type EventFormValues } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SkyBackground } from '../../../components/artwork/SkyBackground';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { FieldLayout } from '../../../components/forms/FieldLayout';
import { Column } from '../../../components/layout/Flex';
import type { AppForm } from '../../../hooks/useAppForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

interface EventPreviewProps {
  form: AppForm<EventFormValues>;
  organizationName: string;
}

export function EventPreview({ form, organizationName }: EventPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const values = useWatch({ control: form.control });

  /** Undefined for a date that is empty or partly typed. */
  function formatEnteredDate(value: unknown): string | undefined {
    const date = calendarDateSchema.safeParse(value).data;
    return date && formatDate(date, 'weekdayDayMonth');
  }

  function formatEnteredTimes(): string | undefined {
    const start = values.startTime && formatTime(values.startTime);
    if (!start || !values.endTime) {
      return start;
    }
    const date = formatEnteredDate(values.endDate);
    const time = formatTime(values.endTime);
    return t('events.timeRange', {
      start,
      end: date ? t('common.dateAndTime', { date, time }) : time,
    });
  }

  const untilDate = values.isWeekly && formatEnteredDate(values.repeatUntilDate);

  return (
    <FieldLayout label={t('events.form.preview')}>
      <RowGroup>
        <Column gap={4} style={styles.sky}>
          <SkyBackground period="dusk" maxSkylineScale={0.62} />
          <AppText variant="caption" weight="bold" color="onSky">
            {organizationName}
          </AppText>
          <AppText variant="title" color="onSky">
            {values.title || t('events.form.untitled')}
          </AppText>
        </Column>
        <ListRow
          icon="calendar-clock-outline"
          title={formatEnteredDate(values.startDate) ?? t('events.form.noDate')}
          subtitle={joinDetails(
            formatEnteredTimes(),
            untilDate && t('events.form.weeklyUntil', { date: untilDate }),
          )}
        />
        <ListRow
          icon="map-marker-outline"
          tone="success"
          title={values.venue || organizationName}
        />
        {values.description ? (
          <AppText numberOfLines={8} style={styles.description}>
            {values.description}
          </AppText>
        ) : null}
      </RowGroup>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  sky: { padding: 20, paddingBottom: 104 },
  description: { margin: 16 },
});
