import {
  addCalendarDays,
  countMinutesBetween,
  interviewProposalSchema,
  type CalendarDate,
  type Interview,
  type InterviewProposal,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { Grid } from '../../../components/layout/Grid';
import { useAppForm } from '../../../hooks/useAppForm';
import { useWrite } from '../../../hooks/useWrite';
import { proposeInterview, type AgendaKey } from '../../../services/interviewsApi';
import { generateId } from '../../../utils/generateId';
import { StudentField } from '../shared/StudentField';
import { useSchoolToday } from '../shared/useSchoolToday';
import { DurationField, LocationField } from './AppointmentFields';

interface ProposalSheetProps {
  agendaKey: AgendaKey;
  /** The interview to reschedule. Omit it to propose a new one. */
  interview?: Interview;
  onClose: () => void;
}

function getDefaultValues(
  interview: Interview | undefined,
  today: CalendarDate,
): InterviewProposal {
  if (!interview) {
    return {
      studentId: '',
      date: addCalendarDays(today, 1),
      startTime: '17:00',
      durationMinutes: 10,
      location: '',
      note: '',
    };
  }
  return {
    ...interview,
    durationMinutes: countMinutesBetween(interview.startTime, interview.endTime),
  };
}

export function ProposalSheet({ agendaKey, interview, onClose }: ProposalSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const { organizationId } = agendaKey;
  const [interviewId] = useState(() => interview?.id ?? generateId());
  const form = useAppForm({
    schema: interviewProposalSchema,
    defaultValues: getDefaultValues(interview, useSchoolToday(organizationId)),
    async onSubmit(proposal) {
      await sendWrite(
        proposeInterview(agendaKey, interviewId, proposal),
        interview ? t('common.saved') : t('interviews.propose.done'),
      );
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={interview ? interview.studentName : t('interviews.propose.action')}
      subtitle={interview ? t('interviews.reschedule.hint') : t('interviews.propose.hint')}
      submitLabel={interview ? t('common.save') : t('interviews.propose.submit')}
      onClose={onClose}
    >
      {!interview && (
        <StudentField
          form={form}
          name="studentId"
          organizationId={organizationId}
          label={t('students.student')}
        />
      )}
      <Grid wideColumnCount={2}>
        <DateTimeField form={form} name="date" mode="date" label={t('interviews.fields.date')} />
        <DateTimeField
          form={form}
          name="startTime"
          mode="time"
          label={t('interviews.fields.time')}
        />
      </Grid>
      <DurationField form={form} name="durationMinutes" />
      <LocationField form={form} name="location" />
      <TextField form={form} name="note" multiline label={t('interviews.fields.note')} />
    </FormSheet>
  );
}
