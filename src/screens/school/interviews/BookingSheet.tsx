import {
  interviewBookingSchema,
  type Interview,
  type InterviewSlot,
  type RosterStudent,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useAppForm } from '../../../hooks/useAppForm';
import { useWrite } from '../../../hooks/useWrite';
import { bookInterview } from '../../../services/interviewsApi';
import { generateId } from '../../../utils/generateId';
import { PersonSummary } from '../shared/PersonSummary';
import { AppointmentSummary } from './AppointmentSummary';
import { useInterviewFormatters } from './useInterviewFormatters';

interface BookingSheetProps {
  organizationId: string;
  student: RosterStudent;
  slot: InterviewSlot;
  /** The student's upcoming interview with the slot's teacher, which moves to `slot`. */
  movedInterview: Interview | undefined;
  onClose: () => void;
}

export function BookingSheet({
  organizationId,
  student,
  slot,
  movedInterview,
  onClose,
}: BookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatStart } = useInterviewFormatters(organizationId);
  const sendWrite = useWrite();
  const [newInterviewId] = useState(generateId);
  const action = movedInterview ? 'move' : 'booking';
  const form = useAppForm({
    schema: interviewBookingSchema,
    defaultValues: { slotId: slot.id, studentId: student.id, note: movedInterview?.note ?? '' },
    async onSubmit(booking) {
      await sendWrite(
        bookInterview(organizationId, movedInterview?.id ?? newInterviewId, booking),
        t(`interviews.${action}.done`),
      );
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`interviews.${action}.title`)}
      subtitle={student.name}
      submitLabel={t(`interviews.${action}.submit`)}
      onClose={onClose}
    >
      <Card>
        <AppointmentSummary organizationId={organizationId} appointment={slot} />
        <PersonSummary name={slot.teacherName} description={t('common.roles.teacher')} />
      </Card>
      {movedInterview && (
        <Notice message={t('interviews.move.hint', { time: formatStart(movedInterview) })} />
      )}
      <TextField
        form={form}
        name="note"
        multiline
        label={t('interviews.fields.note')}
        hint={t('interviews.booking.hint')}
      />
    </FormSheet>
  );
}
