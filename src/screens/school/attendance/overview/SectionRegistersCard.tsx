import {
  buildRegisterPath,
  calculateAttendanceRate,
  formatAttendanceRate,
  formatSectionName,
} from '@riwaq/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Divider } from '../../../../components/common/Divider';
import { ListRow } from '../../../../components/common/ListRow';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column, Row } from '../../../../components/layout/Flex';
import { useFormatters } from '../../../../hooks/useFormatters';
import { getRateTone } from '../attendanceAppearance';
import { RegisterProgressLabel } from '../today/RegisterProgressLabel';
import { useRegisterProgress } from '../today/useRegisterProgress';
import { toSheetDestination } from '../toSheetDestination';
import { CountsBar } from './CountsBar';
import { describeCounts } from './describeCounts';
import type { DayRegister, SectionRegisters } from './sectionRegisters';

interface RegisterRowProps {
  register: DayRegister;
  /** False on a date without classes, and while it is unknown which registers are taken. */
  isExpected: boolean;
}

function RegisterRow({ register, isExpected }: RegisterRowProps): ReactNode {
  const { formatTime } = useFormatters();
  const getProgress = useRegisterProgress();
  const { key, name, startTime, counts } = register;

  function renderStatus(): ReactNode {
    if (getProgress(key) === 'queued') {
      return <RegisterProgressLabel progress="queued" />;
    }
    if (counts) {
      const rate = calculateAttendanceRate(counts);
      return <StatusLabel label={formatAttendanceRate(rate)} tone={getRateTone(rate)} />;
    }
    return isExpected && <RegisterProgressLabel progress="due" />;
  }

  return (
    <ListRow
      icon={key.subjectId ? 'book-open-variant-outline' : 'clipboard-check-outline'}
      tone={counts ? 'success' : 'neutral'}
      title={name}
      subtitle={counts ? describeCounts(counts) : startTime && formatTime(startTime)}
      trailing={renderStatus()}
      to={toSheetDestination(key)}
    />
  );
}

interface SectionRegistersCardProps extends SectionRegisters {
  /** False until the server has said which registers are taken. */
  hasLoadedCounts: boolean;
}

export function SectionRegistersCard({
  section,
  studentCount,
  isMeetingDate,
  registers,
  counts,
  hasLoadedCounts,
}: SectionRegistersCardProps): ReactNode {
  const { t } = useTranslation();
  const sectionName = formatSectionName(section);
  return (
    <Card padding={0} gap={0} accessibilityLabel={sectionName} style={{ flexGrow: 1 }}>
      <Column gap={8} style={{ padding: 14 }}>
        <Row isWrapping justify="space-between" style={{ rowGap: 0 }}>
          <AppText role="heading" aria-level={2} variant="heading" style={{ flexShrink: 1 }}>
            {sectionName}
          </AppText>
          <AppText variant="caption" color="secondary">
            {isMeetingDate || counts
              ? t('students.studentCount', { count: studentCount })
              : t('attendance.noClass')}
          </AppText>
        </Row>
        {counts && <CountsBar counts={counts} />}
      </Column>
      {registers.map(register => (
        <Fragment key={buildRegisterPath(register.key)}>
          <Divider />
          <RegisterRow
            register={register}
            isExpected={isMeetingDate && hasLoadedCounts && studentCount > 0}
          />
        </Fragment>
      ))}
    </Card>
  );
}
