import { formatTermName, type Exam, type Term } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTile } from '../../../../components/common/DateTile';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Section } from '../../../../components/layout/Section';
import { useFormatters } from '../../../../hooks/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';
import { useSchoolToday } from '../../shared/useSchoolToday';

interface TermExamsProps {
  organizationId: string;
  term: Term;
  exams: Exam[];
}

export function TermExams({ organizationId, term, exams }: TermExamsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useSchoolToday(organizationId);
  if (exams.length === 0) {
    return null;
  }
  return (
    <Section title={formatTermName(term)}>
      <RowGroup>
        {exams.map(({ id, name, date, maxMarks }) => (
          <ListRow
            key={id}
            leading={<DateTile date={date} tone={date > today ? 'neutral' : 'primary'} />}
            title={name}
            subtitle={joinDetails(formatDate(date, 'dayMonthYear'), t('exams.outOf', { maxMarks }))}
            trailing={date > today && <StatusLabel tone="info" label={t('exams.upcoming')} />}
            to={{ screen: 'Exam', params: { organizationId, examId: id } }}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
