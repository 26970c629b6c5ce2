import { getLaterDate, type DailyTime, type ResolvedPrayer } from '@riwaq/core';
import type { PrayerSchedule } from '../../hooks/usePrayerSchedule';

interface DisplayedPrayer extends ResolvedPrayer {
  name: DailyTime | 'jumuah';
  isEstimated: boolean;
  progress: 'past' | 'next' | 'later';
}

/** On Friday, Dhuhr becomes Jumu'ah, and its iqamah is the next session or else the first. */
export function getDisplayedPrayer(
  { day, nextCall, now, today }: PrayerSchedule,
  dailyTime: DailyTime,
): DisplayedPrayer {
  const times = dailyTime === 'sunrise' ? { adhan: day.sunrise, iqamah: null } : day[dailyTime];
  const sessions = dailyTime === 'dhuhr' ? day.jumuahSessions : [];
  const jumuah = sessions.find(session => session.instant > now) ?? sessions[0];
  const name = jumuah ? 'jumuah' : dailyTime;
  const iqamah = jumuah ?? times.iqamah;

  function getProgress(): DisplayedPrayer['progress'] {
    // A call of yesterday's that falls after midnight is shown in today's row.
    if (nextCall?.prayer === name && getLaterDate(nextCall.day.date, today) === day.date) {
      return 'next';
    }
    const lastTime = iqamah ?? times.adhan;
    return lastTime && lastTime.instant > now ? 'later' : 'past';
  }

  return {
    name,
    adhan: times.adhan,
    iqamah,
    isEstimated: day.estimatedTimes.includes(dailyTime),
    progress: getProgress(),
  };
}
