import { formatSectionName, type StudentStatus } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../../components/common/Avatar';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import type { Tone } from '../../../../constants/theme';
import { useFormatters } from '../../../../hooks/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';
import { StudentArrearsLabel } from '../../fees/StudentArrearsLabel';
import { describeAge } from '../../shared/describeAge';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { RecordBanner } from '../RecordBanner';

const STATUS_TONES: Record<StudentStatus, Tone> = {
  active: 'success',
  alumni: 'info',
  withdrawn: 'warning',
};

export function StudentBanner({
  organizationId,
  student,
  isAdmin,
}: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useSchoolToday(organizationId);
  const futureEnrolment = student.enrolments.find(
    ({ joinedOn, leftOn }) => joinedOn > today && leftOn === null,
  );
  return (
    <RecordBanner
      leading={<Avatar isOnSky name={student.name} size={68} />}
      title={student.name}
      subtitle={joinDetails(formatSectionName(student), describeAge(student.dateOfBirth, today))}
    >
      <StatusLabel
        tone={STATUS_TONES[student.status]}
        label={t(`students.statuses.${student.status}`)}
      />
      {futureEnrolment && (
        <StatusLabel
          tone="info"
          label={t('students.startsOn', { date: formatDate(futureEnrolment.joinedOn) })}
        />
      )}
      {isAdmin && <StudentArrearsLabel organizationId={organizationId} studentId={student.id} />}
    </RecordBanner>
  );
}
