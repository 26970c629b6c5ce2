import { formatSectionName, isInterviewOpen, type Interview } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { RowGroup } from '../../../components/common/RowGroup';
import { Sheet } from '../../../components/overlays/Sheet';
import { useWrite } from '../../../hooks/useWrite';
import { completeInterview, reopenInterview } from '../../../services/interviewsApi';
import type { WriteThunk } from '../../../store/writeQueue/submitWrite';
import { PersonSummary } from '../shared/PersonSummary';
import { useSchoolToday } from '../shared/useSchoolToday';
import { AppointmentSummary } from './AppointmentSummary';
import { useCancelInterview } from './useCancelInterview';

interface InterviewSheetProps {
  interview: Interview;
  onReschedule: () => void;
  onClose: () => void;
}

/** The teacher's view of one interview. */
export function InterviewSheet({
  interview,
  onReschedule,
  onClose,
}: InterviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const requestCancellation = useCancelInterview(interview, onClose);
  const { organizationId, studentName, parentName, note } = interview;
  const isDue = interview.date <= useSchoolToday(organizationId);
  const isOpen = isInterviewOpen(interview);

  async function sendAndClose(write: WriteThunk, savedMessage: string): Promise<void> {
    await sendWrite(write, savedMessage);
    onClose();
  }

  return (
    <Sheet title={studentName} subtitle={formatSectionName(interview)} onClose={onClose}>
      <Card>
        <AppointmentSummary organizationId={organizationId} appointment={interview} />
        {parentName ? (
          <PersonSummary name={parentName} description={t('common.roles.parent')} />
        ) : null}
        {note ? <Notice tone="neutral" icon="comment-text-outline" message={note} /> : null}
      </Card>
      {isOpen && (
        <RowGroup>
          <ListRow
            icon="calendar-edit-outline"
            title={t('interviews.reschedule.action')}
            onPress={onReschedule}
          />
          <ListRow
            icon="calendar-remove-outline"
            tone="danger"
            title={t('interviews.cancel.action')}
            onPress={requestCancellation}
          />
        </RowGroup>
      )}
      {isOpen && isDue && (
        <Button
          icon="check"
          label={t('interviews.complete.action')}
          onPress={() => sendAndClose(completeInterview(interview), t('interviews.complete.done'))}
        />
      )}
      {interview.status === 'done' && (
        <Button
          variant="secondary"
          icon="undo"
          label={t('interviews.complete.undo')}
          onPress={() => sendAndClose(reopenInterview(interview), t('common.saved'))}
        />
      )}
    </Sheet>
  );
}
