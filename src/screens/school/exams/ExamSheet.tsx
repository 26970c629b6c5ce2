import { examSchema, findCurrentTerm, type Exam, type Term } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { NumberField } from '../../../components/forms/NumberField';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { useAppForm } from '../../../hooks/useAppForm';
import { useConfirmedWrite } from '../../../hooks/useConfirmedWrite';
import { useWrite } from '../../../hooks/useWrite';
import { removeExam, saveExam } from '../../../services/examsApi';
import { generateId } from '../../../utils/generateId';
import { useTermOptions } from '../shared/SchoolPickers';
import { useDateRangeFormatter } from '../shared/useDateRangeFormatter';
import { useSchoolToday } from '../shared/useSchoolToday';

const DEFAULT_MAX_MARKS = 100;

interface ExamSheetProps {
  organizationId: string;
  terms: Term[];
  /** Undefined for a new exam. */
  exam?: Exam;
  onClose: () => void;
  onRemoved?: () => void;
}

export function ExamSheet({
  organizationId,
  terms,
  exam,
  onClose,
  onRemoved,
}: ExamSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const sendConfirmedWrite = useConfirmedWrite();
  const formatDateRange = useDateRangeFormatter();
  const termOptions = useTermOptions(terms);
  const today = useSchoolToday(organizationId);
  const [examId] = useState(() => exam?.id ?? generateId());
  const key = { organizationId, examId };
  const form = useAppForm({
    schema: examSchema,
    defaultValues: exam ?? {
      termId: findCurrentTerm(terms, today)?.id,
      name: '',
      date: today,
      maxMarks: DEFAULT_MAX_MARKS,
    },
    async onSubmit(input) {
      await sendWrite(saveExam(key, input), t('school.saved', { name: input.name }));
      onClose();
    },
  });
  const termId = form.watch('termId');
  const term = terms.find(({ id }) => id === termId);

  function confirmRemoval({ name }: Exam): Promise<void> {
    return sendConfirmedWrite({
      title: t('school.removeQuestion', { name }),
      message: t('exams.removeMessage'),
      confirmLabel: t('exams.removeConfirm'),
      write: removeExam(key, name),
      savedMessage: t('school.removed', { name }),
      onSent: onRemoved,
    });
  }

  return (
    <FormSheet
      form={form}
      title={t(exam ? 'exams.edit' : 'exams.add')}
      secondaryAction={exam && { label: t('common.remove'), onPress: () => confirmRemoval(exam) }}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('school.name')}
        placeholder={t('exams.nameExample')}
      />
      <SelectField
        form={form}
        name="termId"
        label={t('school.term')}
        hint={term && formatDateRange(term)}
        options={termOptions}
      />
      <DateTimeField form={form} name="date" mode="date" label={t('exams.date')} />
      <NumberField
        form={form}
        name="maxMarks"
        inputMode="numeric"
        label={t('exams.maxMarks')}
        hint={t('exams.maxMarksHint')}
      />
    </FormSheet>
  );
}
