import type { PrayerTimetable } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';

export function TimetableFootnote({
  timetable,
  hasEstimates,
}: {
  timetable: PrayerTimetable;
  hasEstimates: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const { updatedAt } = timetable;
  const text = joinDetails(
    hasEstimates && t('prayer.estimateNote'),
    updatedAt && t('prayer.updated', { elapsedTime: formatElapsedTime(updatedAt).toLowerCase() }),
  );

  return text ? (
    <AppText variant="label" weight="medium" color="secondary">
      {text}
    </AppText>
  ) : null;
}
