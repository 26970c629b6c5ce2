import { formatSectionName } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { ENROLMENT_CHANGE_APPEARANCES } from '../shared/enrolmentAppearance';
import { useSchoolToday } from '../shared/useSchoolToday';
import type { LinkedStudentProps } from './linkedStudentProps';

/** Says when the student left or will start. Renders nothing while they attend. */
export function EnrolmentNotice({ organizationId, student }: LinkedStudentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useSchoolToday(organizationId);
  const enrolment = student.enrolments.at(-1);

  if (enrolment?.leftOn) {
    const change = student.status === 'alumni' ? 'graduated' : 'withdrawn';
    return (
      <Notice
        {...ENROLMENT_CHANGE_APPEARANCES[change]}
        message={t(`dashboard.family.${change}`, {
          date: formatDate(enrolment.leftOn, 'dayMonthYear'),
        })}
      />
    );
  }
  if (enrolment && enrolment.joinedOn > today) {
    return (
      <Notice
        {...ENROLMENT_CHANGE_APPEARANCES.joined}
        message={t('dashboard.family.startsOn', {
          section: formatSectionName(enrolment),
          date: formatDate(enrolment.joinedOn, 'weekdayDayMonth'),
        })}
      />
    );
  }
  return null;
}
