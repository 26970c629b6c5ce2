import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../../components/layout/Section';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { LessonStatistics } from './LessonStatistics';
import { QuranProgressCard } from './QuranProgressCard';

export function StudentLessonsSection({ organizationId, student }: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const params = { organizationId, studentId: student.id };
  return (
    <Section
      title={t('lessons.title')}
      action={{ label: t('lessons.history.all'), to: { screen: 'StudentAssignments', params } }}
    >
      <QuranProgressCard {...params} />
      <LessonStatistics {...params} />
    </Section>
  );
}
