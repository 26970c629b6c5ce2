import type { CalendarDate, EditorDay } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeTimeField } from './timetableTexts';

interface DayProblemNoticeProps {
  days: EditorDay[];
  onOpenDay: (date: CalendarDate) => void;
}

/** Names the first time that stops the month from being published. */
export function DayProblemNotice({ days, onOpenDay }: DayProblemNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const day = days.find(({ problems }) => problems.length > 0);
  const problem =
    day?.problems.find(({ field }) => day.changedFields.includes(field)) ?? day?.problems[0];
  if (!day || !problem) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={t(`timetable.problems.${problem.kind}`, {
        field: describeTimeField(problem.field),
        date: formatDate(day.date),
      })}
      action={{ label: t('common.edit'), onPress: () => onOpenDay(day.date) }}
    />
  );
}
