import {
  formatSectionName,
  type CalendarDate,
  type Enrolment,
  type EnrolmentChange,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Section } from '../../../../components/layout/Section';
import { useFormatters } from '../../../../hooks/useFormatters';
import { ENROLMENT_CHANGE_APPEARANCES } from '../../shared/enrolmentAppearance';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';

interface HistoryEntry {
  kind: EnrolmentChange;
  date: CalendarDate;
  section: string;
}

/** Newest first. A move ends one enrolment and starts the next, and is listed once. */
function listHistoryEntries(enrolments: Enrolment[]): HistoryEntry[] {
  return enrolments
    .flatMap((enrolment, index): HistoryEntry[] => {
      const { joinedOn, leftOn, leaveReason } = enrolment;
      const section = formatSectionName(enrolment);
      const kind = enrolments[index - 1]?.leaveReason === 'moved' ? 'moved' : 'joined';
      const start: HistoryEntry = { kind, date: joinedOn, section };
      return leftOn && leaveReason && leaveReason !== 'moved'
        ? [start, { kind: leaveReason, date: leftOn, section }]
        : [start];
    })
    .reverse();
}

export function EnrolmentHistorySection({ student }: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Section title={t('students.history.title')}>
      <RowGroup>
        {listHistoryEntries(student.enrolments).map(({ kind, date, section }, index) => (
          <ListRow
            {...ENROLMENT_CHANGE_APPEARANCES[kind]}
            key={index}
            title={t(`students.history.${kind}`, { section })}
            subtitle={formatDate(date, 'dayMonthYear')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
