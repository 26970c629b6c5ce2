import { findFastingDay, type PrayerTimetable, type ScheduledTime } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatisticTile } from '../../components/common/StatisticTile';
import { Grid } from '../../components/layout/Grid';
import { Section } from '../../components/layout/Section';
import { useFormatters } from '../../hooks/useFormatters';
import type { PrayerSchedule } from '../../hooks/usePrayerSchedule';

/** Renders nothing outside Ramadan. */
export function FastingTimes({
  timetable,
  schedule,
}: {
  timetable: PrayerTimetable;
  schedule: PrayerSchedule;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const day = findFastingDay(timetable, schedule.now);
  const describeTime = (adhan: ScheduledTime | null): string =>
    adhan ? formatTime(adhan.time) : t('prayer.notListed');

  if (!day) {
    return null;
  }
  return (
    <Section
      title={day.date === schedule.today ? t('home.fasting.today') : t('home.fasting.tomorrow')}
    >
      <Grid columnCount={2}>
        <StatisticTile
          icon="moon-waning-crescent"
          value={describeTime(day.fajr.adhan)}
          label={t('home.fasting.suhoorEnds')}
        />
        <StatisticTile
          icon="silverware-fork-knife"
          tone="warning"
          value={describeTime(day.maghrib.adhan)}
          label={t('home.fasting.iftar')}
        />
      </Grid>
    </Section>
  );
}
