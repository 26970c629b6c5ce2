import type { StudentAttendanceRecord } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTile } from '../../../../components/common/DateTile';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Section } from '../../../../components/layout/Section';
import { useFormatters } from '../../../../hooks/useFormatters';
import { STATUS_TONES } from '../attendanceAppearance';

export function MonthExceptions({ records }: { records: StudentAttendanceRecord[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const exceptions = records.filter(record => record.status !== 'present').reverse();

  return (
    <Section title={t('attendance.exceptions.title')}>
      <RowGroup>
        {records.length === 0 && (
          <ListRow
            icon="calendar-blank-outline"
            tone="neutral"
            title={t('attendance.emptyMonth.title')}
            subtitle={t('attendance.emptyMonth.message')}
          />
        )}
        {records.length > 0 && exceptions.length === 0 && (
          <ListRow
            icon="check-all"
            tone="success"
            title={t('attendance.exceptions.noneTitle')}
            subtitle={t('attendance.exceptions.noneMessage')}
          />
        )}
        {exceptions.map(({ date, subjectId, subjectName, status }) => (
          <ListRow
            key={`${date} ${subjectId}`}
            leading={<DateTile date={date} tone={STATUS_TONES[status]} />}
            title={formatDate(date, 'weekday')}
            subtitle={subjectName ?? t('attendance.dailyRegister')}
            trailing={
              <StatusLabel label={t(`attendance.statuses.${status}`)} tone={STATUS_TONES[status]} />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
