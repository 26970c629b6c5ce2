import type { SchoolStructure } from '@riwaq/core';
import type { ReactNode } from 'react';
import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { Card } from '../../../../components/common/Card';
import { Divider } from '../../../../components/common/Divider';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column, Row } from '../../../../components/layout/Flex';
import { useFormatters } from '../../../../hooks/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';
import { describeAge } from '../../shared/describeAge';
import { listProgramSections } from '../../shared/listProgramSections';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { FreeSeatsLabel } from '../FreeSeatsLabel';
import { ApplicantMessage } from './ApplicantMessage';
import type { ApplicationProps } from './applicationProps';
import { DecisionButtons } from './DecisionButtons';

/** One application in a phone's list. */
export function ApplicationCard({
  school,
  ...props
}: ApplicationProps & { school: SchoolStructure }): ReactNode {
  const { formatElapsedTime } = useFormatters();
  const { organizationId, studentName, dateOfBirth, programId, programName, status, submittedAt } =
    props.application;
  const today = useSchoolToday(organizationId);

  return (
    <Card accessibilityLabel={studentName}>
      <Row gap={12}>
        <Avatar name={studentName} size={44} />
        <Column isExpanded gap={0}>
          <AppText variant="heading">{studentName}</AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails(describeAge(dateOfBirth, today), formatElapsedTime(submittedAt))}
          </AppText>
        </Column>
      </Row>
      <Row isWrapping gap={4}>
        <StatusLabel icon="school-outline" label={programName} />
        {status !== 'accepted' && (
          <FreeSeatsLabel sections={listProgramSections(school, programId)} />
        )}
      </Row>
      <Divider />
      <ApplicantMessage application={props.application} />
      <DecisionButtons {...props} />
    </Card>
  );
}
