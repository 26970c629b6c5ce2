import { formatSectionName, type SchoolStructure } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../../components/common/Avatar';
import { Card } from '../../../../components/common/Card';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { ScrollArea } from '../../../../components/layout/ScrollArea';
import { Section } from '../../../../components/layout/Section';
import { useFormatters } from '../../../../hooks/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';
import { describeAge } from '../../shared/describeAge';
import { listProgramSections } from '../../shared/listProgramSections';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { getTeacherName } from '../classes/getTeacherName';
import { RecordBanner } from '../RecordBanner';
import { SeatMeter } from '../SeatMeter';
import { ApplicantMessage } from './ApplicantMessage';
import type { ApplicationProps } from './applicationProps';
import { DecisionButtons } from './DecisionButtons';

/** For a wide window: the selected application, above the seats that it could take. */
export function ApplicationDetails({
  school,
  ...props
}: ApplicationProps & { school: SchoolStructure }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { organizationId, studentName, dateOfBirth, programId, programName, status } =
    props.application;
  const today = useSchoolToday(organizationId);
  const sections = listProgramSections(school, programId);

  return (
    <ScrollArea>
      <RecordBanner
        leading={<Avatar isOnSky name={studentName} size={68} />}
        title={studentName}
        subtitle={joinDetails(
          describeAge(dateOfBirth, today),
          t('students.applications.born', { date: formatDate(dateOfBirth, 'dayMonthYear') }),
        )}
      >
        <StatusLabel icon="school-outline" tone="primary" label={programName} />
      </RecordBanner>
      <Card>
        <ApplicantMessage application={props.application} />
        <DecisionButtons {...props} />
      </Card>
      {status !== 'accepted' && sections.length > 0 && (
        <Section title={t('students.applications.seats', { name: programName })}>
          <Card gap={16}>
            {sections.map(section => (
              <SeatMeter
                key={section.id}
                title={formatSectionName(section)}
                detail={getTeacherName(school, section.classTeacherId)}
                occupancy={section}
              />
            ))}
          </Card>
        </Section>
      )}
    </ScrollArea>
  );
}
