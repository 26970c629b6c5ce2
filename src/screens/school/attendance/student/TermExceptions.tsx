import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTile } from '../../../../components/common/DateTile';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Section } from '../../../../components/layout/Section';
import { useFormatters } from '../../../../hooks/useFormatters';
import { groupByDate } from '../../shared/groupByDate';
import { STATUS_TONES } from '../attendanceAppearance';
import { summarizeDayRecords } from '../summarizeDayRecords';
import type { TermAttendance } from './useTermAttendance';

/** One row for each date with a status other than present, latest first. */
export function TermExceptions({ records }: TermAttendance): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const days = groupByDate(records, record => record.date)
    .map(({ date, items }) => ({ date, ...summarizeDayRecords(items) }))
    .filter(day => day.status !== 'present')
    .reverse();

  if (records.length === 0) {
    return null;
  }
  return (
    <Section title={t('attendance.exceptions.title')}>
      <RowGroup>
        {days.length === 0 && (
          <ListRow
            icon="check-all"
            tone="success"
            title={t('attendance.exceptions.noneTitle')}
            subtitle={t('attendance.exceptions.noneMessage')}
          />
        )}
        {days.map(({ date, status, registersText }) => (
          <ListRow
            key={date}
            leading={<DateTile date={date} tone={STATUS_TONES[status]} />}
            title={formatDate(date, 'weekday')}
            subtitle={registersText}
            trailing={
              <StatusLabel label={t(`attendance.statuses.${status}`)} tone={STATUS_TONES[status]} />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
