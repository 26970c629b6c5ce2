import type { Interview, StudentSummary } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { Row } from '../../../components/layout/Flex';
import { useWrite } from '../../../hooks/useWrite';
import { confirmInterview } from '../../../services/interviewsApi';
import { AppointmentSummary } from './AppointmentSummary';
import { TeacherSummary } from './TeacherSummary';
import { useCancelInterview } from './useCancelInterview';
import { useIsInterviewWaiting } from './useQueuedInterviewWrites';

interface FamilyInterviewCardProps {
  interview: Interview;
  student: StudentSummary;
}

export function FamilyInterviewCard({ interview, student }: FamilyInterviewCardProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const requestCancellation = useCancelInterview(interview);
  const { organizationId, teacherId, teacherName, note } = interview;
  const isWaiting = useIsInterviewWaiting(interview);
  const isProposed = interview.status === 'proposed';

  return (
    <Card accessibilityLabel={t('interviews.withTeacher', { name: teacherName })}>
      <AppointmentSummary organizationId={organizationId} appointment={interview} />
      {teacherId && teacherName ? (
        <TeacherSummary
          organizationId={organizationId}
          student={student}
          teacher={{ id: teacherId, name: teacherName }}
        />
      ) : null}
      {note ? <Notice tone="neutral" icon="comment-text-outline" message={note} /> : null}
      <Row>
        <Button
          isCompact
          isExpanded
          variant="secondary"
          label={isProposed ? t('interviews.confirm.decline') : t('interviews.cancel.action')}
          isDisabled={isWaiting}
          onPress={requestCancellation}
        />
        {isProposed && (
          <Button
            isCompact
            isExpanded
            label={t('interviews.confirm.action')}
            isDisabled={isWaiting}
            onPress={() => sendWrite(confirmInterview(interview), t('interviews.confirm.done'))}
          />
        )}
      </Row>
    </Card>
  );
}
