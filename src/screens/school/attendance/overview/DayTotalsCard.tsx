import { calculateAttendanceRate, formatAttendanceRate, sumAttendanceCounts } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Row } from '../../../../components/layout/Flex';
import { AttendanceCountTiles } from '../AttendanceCountTiles';
import type { SectionRegisters } from './sectionRegisters';

/** Counts each student once, from the first register that their section has taken. */
export function DayTotalsCard({ sections }: { sections: SectionRegisters[] }): ReactNode {
  const { t } = useTranslation();
  const takenCounts = sections.flatMap(({ counts }) => counts ?? []);
  const sectionCount = sections.filter(
    ({ isMeetingDate, counts }) => isMeetingDate || counts,
  ).length;
  const totals = sumAttendanceCounts(takenCounts);
  return (
    <Card padding={12} gap={8} style={{ flexGrow: 1, justifyContent: 'space-between' }}>
      <Row>
        <AppText weight="bold" style={{ flex: 1 }}>
          {sectionCount > 0
            ? t('attendance.recordedSections', { takenCount: takenCounts.length, sectionCount })
            : t('attendance.noClass')}
        </AppText>
        <AppText weight="extrabold" isNumeric>
          {formatAttendanceRate(calculateAttendanceRate(totals))}
        </AppText>
      </Row>
      <AttendanceCountTiles counts={totals} />
    </Card>
  );
}
