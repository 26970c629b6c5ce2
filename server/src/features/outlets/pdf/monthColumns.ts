import {
  DAILY_TIMES,
  isReplacedByJumuah,
  type DailyTime,
  type PrayerDay,
  type ScheduledTime,
} from '@riwaq/core';

export interface MonthColumn {
  /** Undefined for sunrise. */
  kind?: 'adhan' | 'iqamah';
  getTime: (day: PrayerDay) => ScheduledTime | null;
}

export interface MonthColumnGroup {
  name: DailyTime;
  columns: MonthColumn[];
}

/** The time columns of a month table. A prayer has an iqamah column only if a day has one. */
export function listMonthColumnGroups(days: PrayerDay[]): MonthColumnGroup[] {
  return DAILY_TIMES.map(name => {
    if (name === 'sunrise') {
      return { name, columns: [{ getTime: day => day.sunrise }] };
    }
    const columns: MonthColumn[] = [{ kind: 'adhan', getTime: day => day[name].adhan }];
    if (days.some(day => day[name].iqamah)) {
      columns.push({
        kind: 'iqamah',
        getTime: day => (isReplacedByJumuah(day, name) ? null : day[name].iqamah),
      });
    }
    return { name, columns };
  });
}
