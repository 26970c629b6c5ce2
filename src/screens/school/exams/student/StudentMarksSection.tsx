import type { StudentMarks } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Section } from '../../../../components/layout/Section';
import { QueryView } from '../../../../components/states/QueryView';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useGetStudentMarksQuery } from '../../../../services/examsApi';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { MarkGroupCard } from './MarkGroupCard';
import { groupMarksByExam } from './markGroups';

export function StudentMarksSection({ organizationId, student }: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const params = { organizationId, studentId: student.id };
  const query = useGetStudentMarksQuery(params);

  function renderLatestExam({ exams, grades }: StudentMarks): ReactNode {
    const [group] = groupMarksByExam(exams, formatters);
    return group ? (
      <MarkGroupCard group={group} grades={grades} />
    ) : (
      <Card>
        <AppText color="secondary">{t('exams.noMarks.message')}</AppText>
      </Card>
    );
  }

  return (
    <Section
      title={t('exams.latestExam')}
      action={{ label: t('exams.allMarks'), to: { screen: 'StudentMarks', params } }}
    >
      <QueryView isCompact query={query}>
        {renderLatestExam}
      </QueryView>
    </Section>
  );
}
