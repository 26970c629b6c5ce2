import { addCalendarDays } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../../components/layout/Section';
import { QueryView } from '../../../../components/states/QueryView';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { TermRateCard } from './TermRateCard';

export function StudentAttendanceSection({
  organizationId,
  student,
}: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const today = useSchoolToday(organizationId);
  const query = useGetSchoolQuery(organizationId);
  const leftOn = student.enrolments.at(-1)?.leftOn;
  const date = leftOn && leftOn <= today ? addCalendarDays(leftOn, -1) : today;
  const params = { organizationId, studentId: student.id, date };

  return (
    <Section
      title={t('attendance.title')}
      action={{ label: t('attendance.calendar'), to: { screen: 'StudentAttendance', params } }}
    >
      <QueryView query={query} isCompact>
        {school => <TermRateCard {...params} terms={school.terms} />}
      </QueryView>
    </Section>
  );
}
