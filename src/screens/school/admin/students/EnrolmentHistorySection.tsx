import { formatSectionName, type CalendarDate, type Enrolment } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Section } from '../../../../components/layout/Section';
import type { IconName } from '../../../../constants/icons';
import type { Tone } from '../../../../constants/theme';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { ProfileSectionProps } from './profileSectionProps';

interface HistoryEntry {
  kind: 'joined' | 'moved' | 'graduated' | 'withdrawn';
  date: CalendarDate;
  section: string;
}

const ENTRY_APPEARANCES: Record<HistoryEntry['kind'], { icon: IconName; tone: Tone }> = {
  joined: { icon: 'account-plus-outline', tone: 'success' },
  moved: { icon: 'swap-horizontal', tone: 'primary' },
  graduated: { icon: 'school-outline', tone: 'info' },
  withdrawn: { icon: 'account-arrow-right-outline', tone: 'warning' },
};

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
            {...ENTRY_APPEARANCES[kind]}
            key={index}
            title={t(`students.history.${kind}`, { section })}
            subtitle={formatDate(date, 'dayMonthYear')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
