import type { PrayerDay, PrayerTimetable } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';

/** How the shown `days` were calculated, and when the mosque last changed its timetable. */
export function TimetableFootnote({
  timetable: { calculation, updatedAt },
  days,
}: {
  timetable: PrayerTimetable;
  days: PrayerDay[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const text = joinDetails(
    days.some(day => day.source === 'calculated') &&
      t('prayer.calculationNote', {
        method: t(`prayer.methods.${calculation.method}`),
        asrSchool: t(`prayer.asrSchools.${calculation.asrSchool}`),
      }),
    days.some(day => day.estimatedTimes.length > 0) && t('prayer.estimateNote'),
    updatedAt && t('prayer.updated', { elapsedTime: formatElapsedTime(updatedAt).toLowerCase() }),
  );

  return text ? (
    <AppText variant="label" weight="medium" color="secondary">
      {text}
    </AppText>
  ) : null;
}
