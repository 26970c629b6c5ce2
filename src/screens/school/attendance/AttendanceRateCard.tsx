import { calculateAttendanceRate, formatAttendanceRate, type AttendanceCounts } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Column, Row } from '../../../components/layout/Flex';
import { getRateTone } from './attendanceAppearance';
import { AttendanceCountTiles } from './AttendanceCountTiles';

interface AttendanceRateCardProps {
  /** The period that `counts` cover. */
  title: string;
  /** The registers that `counts` cover. */
  scope: 'allRegisters' | 'oneRegister';
  counts: AttendanceCounts;
}

export function AttendanceRateCard({ title, scope, counts }: AttendanceRateCardProps): ReactNode {
  const { t } = useTranslation();
  const hasRecords = Object.values(counts).some(count => count > 0);
  const rate = calculateAttendanceRate(counts);
  return (
    <Card>
      <Row gap={12}>
        <Column isExpanded gap={0}>
          <AppText weight="bold">{title}</AppText>
          <AppText variant="caption" color="secondary">
            {t(hasRecords ? `attendance.rateHints.${scope}` : 'attendance.noRegisters')}
          </AppText>
        </Column>
        <AppText variant="title" isNumeric>
          {formatAttendanceRate(rate)}
        </AppText>
      </Row>
      <ProgressBar
        fraction={rate ?? 0}
        tone={getRateTone(rate)}
        accessibilityLabel={t('attendance.rate')}
      />
      <AttendanceCountTiles counts={counts} />
    </Card>
  );
}
