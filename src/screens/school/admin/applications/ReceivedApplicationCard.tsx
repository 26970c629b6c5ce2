import type { ApplicationDecision, CalendarDate, ReceivedApplication } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { Divider } from '../../../../components/common/Divider';
import { Notice } from '../../../../components/common/Notice';
import { Column, Row } from '../../../../components/layout/Flex';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useIsWide } from '../../../../hooks/useIsWide';
import { joinDetails } from '../../../../utils/joinDetails';
import { describeAge } from '../../shared/describeAge';
import { CallButton } from '../CallButton';

interface ReceivedApplicationCardProps {
  application: ReceivedApplication;
  today: CalendarDate;
  onDecide: (status: ApplicationDecision['status']) => void;
}

function DecisionButtons({
  application,
  onDecide,
}: Omit<ReceivedApplicationCardProps, 'today'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId, studentId, studentName: name, status } = application;
  const layout = { isCompact: true, isExpanded: !useIsWide() };
  return (
    <Row>
      {status === 'submitted' && (
        <Button
          {...layout}
          variant="secondary"
          label={t('students.applications.rejected.action')}
          accessibilityLabel={t('students.applications.rejected.title', { name })}
          onPress={() => onDecide('rejected')}
        />
      )}
      {status !== 'accepted' && (
        <Button
          {...layout}
          variant={status === 'submitted' ? 'primary' : 'secondary'}
          label={t('students.applications.accepted.action')}
          accessibilityLabel={t('students.applications.accepted.title', { name })}
          onPress={() => onDecide('accepted')}
        />
      )}
      {studentId ? (
        <Button
          {...layout}
          variant="tinted"
          label={t('students.profile')}
          to={{ screen: 'Student', params: { organizationId, studentId } }}
        />
      ) : null}
    </Row>
  );
}

export function ReceivedApplicationCard({
  application,
  today,
  onDecide,
}: ReceivedApplicationCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const isWide = useIsWide();
  const { studentName, applicantName, phone, note, decisionNote, status } = application;
  const buttons = <DecisionButtons application={application} onDecide={onDecide} />;

  return (
    <Card accessibilityLabel={studentName}>
      <Row gap={12}>
        <Avatar name={studentName} size={44} />
        <Column isExpanded gap={0}>
          <AppText variant="heading">{studentName}</AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails(
              describeAge(application.dateOfBirth, today),
              application.programName,
              formatElapsedTime(application.submittedAt),
            )}
          </AppText>
        </Column>
        {isWide && buttons}
      </Row>
      {note ? <AppText>{note}</AppText> : null}
      {decisionNote ? (
        <Notice tone="neutral" icon="message-reply-text-outline" message={decisionNote} />
      ) : null}
      {application.hasNamesake && status !== 'accepted' && (
        <Notice tone="warning" message={t('students.applications.namesake')} />
      )}
      <Divider />
      <Row>
        <Column isExpanded gap={0}>
          <AppText variant="caption" weight="bold">
            {joinDetails(applicantName, t(`students.relations.${application.relation}`))}
          </AppText>
          <AppText selectable variant="caption" color="secondary">
            {joinDetails(application.applicantEmail, phone)}
          </AppText>
        </Column>
        <CallButton name={applicantName} phone={phone} />
      </Row>
      {!isWide && buttons}
    </Card>
  );
}
