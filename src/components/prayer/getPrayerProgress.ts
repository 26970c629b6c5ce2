import type { DailyTime } from '@riwaq/core';
import type { PrayerSchedule } from '../../hooks/usePrayerSchedule';

export type PrayerProgress = 'past' | 'next' | 'later';

export function getPrayerProgress(
  { day, nextCall, now }: PrayerSchedule,
  name: DailyTime,
): PrayerProgress {
  const nextName = nextCall?.prayer === 'jumuah' ? 'dhuhr' : nextCall?.prayer;
  if (nextCall?.day.date === day.date && nextName === name) {
    return 'next';
  }
  const lastTime = name === 'sunrise' ? day.sunrise : (day[name].iqamah ?? day[name].adhan);
  return lastTime && lastTime.instant > now ? 'later' : 'past';
}
