import { countAttendanceStatuses } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Section } from '../../../../components/layout/Section';
import { AttendanceRateRow } from '../AttendanceRateRow';
import { describeCounts } from '../overview/describeCounts';
import type { TermAttendance } from './useTermAttendance';

/** The parts of a student's rate, daily register first. Renders nothing for a single register. */
export function RegisterRatesSection({ records }: TermAttendance): ReactNode {
  const { t } = useTranslation();
  const subjectNames = [...new Set(records.map(record => record.subjectName))].sort(
    (first, second) => (first ?? '').localeCompare(second ?? ''),
  );
  const registers = subjectNames.map(subjectName => ({
    subjectName,
    counts: countAttendanceStatuses(
      records.filter(record => record.subjectName === subjectName).map(record => record.status),
    ),
  }));

  if (registers.length < 2) {
    return null;
  }
  return (
    <Section title={t('attendance.byRegister')}>
      <RowGroup>
        {registers.map(({ subjectName, counts }) => (
          <AttendanceRateRow
            key={subjectName ?? ''}
            title={subjectName ?? t('attendance.dailyRegister')}
            subtitle={describeCounts(counts)}
            counts={counts}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
