import {
  applyIqamahRule,
  findIqamahConflictDate,
  findIqamahRule,
  type EnteredPrayerDay,
  type IqamahRule,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { Column } from '../../../components/layout/Flex';
import { useFormatters } from '../../../hooks/useFormatters';

interface IqamahRulePreviewProps {
  rule: IqamahRule;
  /** Every rule, as it will be once `rule` is saved. */
  rules: IqamahRule[];
  upcomingDays: EnteredPrayerDay[];
}

export function IqamahRulePreview({
  rule,
  rules,
  upcomingDays,
}: IqamahRulePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const entries = upcomingDays
    .filter(day => findIqamahRule(rules, rule.prayer, day.date) === rule)
    .map(day => ({ date: day.date, ...day[rule.prayer] }));
  const example = entries.find(entry => entry.adhan && !entry.iqamah);
  const typedCount = entries.filter(entry => entry.iqamah).length;
  const conflictDate = findIqamahConflictDate(rule, rules, upcomingDays);

  return (
    <Column gap={8}>
      {example?.adhan ? (
        <Notice
          tone="primary"
          icon="clock-check-outline"
          message={t('timetable.iqamah.example', {
            date: formatDate(example.date),
            adhan: formatTime(example.adhan),
            iqamah: formatTime(applyIqamahRule(rule, example.adhan)),
          })}
        />
      ) : null}
      {conflictDate ? (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={t('timetable.iqamah.conflict', {
            date: formatDate(conflictDate, 'dayMonthYear'),
          })}
        />
      ) : null}
      {typedCount > 0 && (
        <Notice message={t('timetable.iqamah.typedDays', { count: typedCount })} />
      )}
    </Column>
  );
}
