import {
  findCurrentTerm,
  getMonthRange,
  recognitionFormSchema,
  type Recognition,
  type RosterStudent,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { TextField } from '../../../../components/forms/TextField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useConfirmedWrite } from '../../../../hooks/useConfirmedWrite';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useWrite } from '../../../../hooks/useWrite';
import { removeRecognition, saveRecognition } from '../../../../services/recognitionsApi';
import { generateId } from '../../../../utils/generateId';
import { StudentField } from '../../shared/StudentField';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { useTeachingSchool } from '../../shared/useTeachingSchool';
import { SuggestedTextField } from './SuggestedTextField';

const SUGGESTED_TITLES = ['month', 'improved', 'recitation', 'manners'] as const;

interface RecognitionSheetProps {
  organizationId: string;
  /** The recognition to edit. */
  recognition?: Recognition;
  /** For a new recognition whose student is already known. */
  student?: RosterStudent;
  onClose: () => void;
}

export function RecognitionSheet({
  organizationId,
  recognition,
  student,
  onClose,
}: RecognitionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sendWrite = useWrite();
  const sendConfirmedWrite = useConfirmedWrite();
  const today = useSchoolToday(organizationId);
  const term = findCurrentTerm(useTeachingSchool(organizationId).currentData?.terms ?? [], today);
  const months = [0, -1].map(offset => formatDate(getMonthRange(today, offset).startDate, 'month'));
  const studentName = recognition?.studentName ?? student?.name;
  const [id] = useState(() => recognition?.id ?? generateId());
  const form = useAppForm({
    schema: recognitionFormSchema,
    defaultValues: recognition ?? {
      studentId: student?.id ?? '',
      title: t('lessons.recognitions.titles.month'),
      period: formatDate(today, 'month'),
      note: '',
    },
    async onSubmit({ studentId, ...input }) {
      await sendWrite(
        saveRecognition({ organizationId, studentId, id }, input),
        t('school.saved', { name: input.title }),
      );
      onClose();
    },
  });

  function confirmRemoval({ studentId, title }: Recognition): Promise<void> {
    return sendConfirmedWrite({
      title: t('school.removeQuestion', { name: title }),
      message: t('lessons.recognitions.removeMessage'),
      confirmLabel: t('lessons.recognitions.removeConfirm'),
      write: removeRecognition({ organizationId, studentId, id }, title),
      savedMessage: t('school.removed', { name: title }),
      onSent: onClose,
    });
  }

  return (
    <FormSheet
      form={form}
      title={t(recognition ? 'lessons.recognitions.edit' : 'lessons.recognitions.add')}
      subtitle={studentName}
      submitLabel={recognition ? undefined : t('lessons.recognitions.submit')}
      secondaryAction={
        recognition && { label: t('common.remove'), onPress: () => confirmRemoval(recognition) }
      }
      onClose={onClose}
    >
      {studentName === undefined && (
        <StudentField
          form={form}
          name="studentId"
          organizationId={organizationId}
          label={t('students.student')}
        />
      )}
      <SuggestedTextField
        form={form}
        name="title"
        label={t('lessons.recognitions.award')}
        suggestions={SUGGESTED_TITLES.map(key => t(`lessons.recognitions.titles.${key}`))}
      />
      <SuggestedTextField
        form={form}
        name="period"
        label={t('lessons.recognitions.period')}
        suggestions={term ? [...months, term.name] : months}
      />
      <TextField form={form} name="note" multiline label={t('lessons.recognitions.note')} />
    </FormSheet>
  );
}
