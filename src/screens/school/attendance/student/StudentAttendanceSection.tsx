import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../../components/layout/Section';
import { getLastEnrolledDate } from '../../shared/getLastEnrolledDate';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { TermRateCard } from './TermRateCard';
import { useTermAttendance } from './useTermAttendance';

export function StudentAttendanceSection({
  organizationId,
  student,
}: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const today = useSchoolToday(organizationId);
  const date = getLastEnrolledDate(student, today);
  const params = { organizationId, studentId: student.id, date };
  const query = useTermAttendance(params, date);

  return (
    <Section
      title={t('attendance.title')}
      action={{ label: t('attendance.calendar'), to: { screen: 'StudentAttendance', params } }}
    >
      <TermRateCard query={query} />
    </Section>
  );
}
