import { splitTimeField, type DayTimeField, type IqamahRule } from '@riwaq/core';
import { t } from 'i18next';
import type { Formatters } from '../../../hooks/useFormatters';

/** "Fajr adhan" */
export function describeTimeField(field: DayTimeField): string {
  if (field === 'sunrise') {
    return t('prayer.names.sunrise');
  }
  const [prayer, kind] = splitTimeField(field);
  return t(`timetable.fields.${kind}`, { prayer: t(`prayer.names.${prayer}`) });
}

/** "Fixed 19:30", "Adhan + 5 min" or "+15 min, rounded" */
export function describeIqamahRule(
  rule: IqamahRule | undefined,
  { formatTime }: Formatters,
): string {
  if (!rule) {
    return t('timetable.iqamah.none');
  }
  if (rule.kind === 'fixed') {
    return t('timetable.iqamah.fixedSummary', { time: formatTime(rule.time) });
  }
  return rule.roundingMinutes
    ? t('timetable.iqamah.roundedSummary', { minutes: rule.offsetMinutes })
    : t('timetable.iqamah.offsetSummary', { minutes: rule.offsetMinutes });
}
