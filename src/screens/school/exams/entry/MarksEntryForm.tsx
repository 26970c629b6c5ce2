import {
  createMarksFormSchema,
  formatSectionName,
  type ExamPaperKey,
  type ExamSubject,
  type ScoresByStudentId,
  type SectionMarks,
} from '@riwaq/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Notice } from '../../../../components/common/Notice';
import { RowGroup } from '../../../../components/common/RowGroup';
import { SubmitButton } from '../../../../components/forms/SubmitButton';
import { Column } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { Screen } from '../../../../components/layout/Screen';
import { useAppForm, type AppForm } from '../../../../hooks/useAppForm';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import { useWrite } from '../../../../hooks/useWrite';
import { saveMarks } from '../../../../services/examsApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { GradeDistribution } from './GradeDistribution';
import { MarkRow } from './MarkRow';
import { RunningStatistics } from './RunningStatistics';

interface MarksEntryFormProps {
  paperKey: ExamPaperKey;
  marks: SectionMarks;
  subject: ExamSubject;
}

export function MarksEntryForm({ paperKey, marks, subject }: MarksEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const { exam, grades, students } = marks;
  const { subjectId, subjectName, canRecord } = subject;
  const form: AppForm<ScoresByStudentId> = useAppForm({
    schema: createMarksFormSchema(exam.maxMarks),
    defaultValues: Object.fromEntries(
      students.map(student => [student.id, student.scoresBySubjectId[subjectId] ?? null]),
    ),
    onSubmit: saveChangedMarks,
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  // form.setFocus is deferred, so a fast typist's next digit would land in the previous input.
  const inputs = useRef<(TextInput | null)[]>([]);
  const firstBlankStudent = students.find(student => !(subjectId in student.scoresBySubjectId));
  const scoreProps = { form, grades, maxMarks: exam.maxMarks };
  const { getFieldState, getValues, resetField } = form;
  const { isSubmitting } = form.formState;

  // Unedited rows follow the stored marks. During a save, `students` holds optimistic values.
  useEffect(() => {
    if (isSubmitting) {
      return;
    }
    for (const { id, scoresBySubjectId } of students) {
      const storedScore = scoresBySubjectId[subjectId] ?? null;
      if (!getFieldState(id).isDirty && getValues(id) !== storedScore) {
        resetField(id, { defaultValue: storedScore });
      }
    }
  }, [students, subjectId, isSubmitting, getFieldState, getValues, resetField]);

  /** Sends only what was edited here, so a colleague's marks for other students are kept. */
  function saveChangedMarks(scores: ScoresByStudentId): Promise<unknown> {
    const savedScores = form.formState.defaultValues ?? {};
    const entries = students
      .map(({ id }) => ({ studentId: id, score: scores[id] ?? null }))
      .filter(({ studentId, score }) => score !== (savedScores[studentId] ?? null));
    const paperName = joinDetails(subjectName, formatSectionName(marks));
    return sendWrite(saveMarks(paperKey, entries, paperName), t('exams.entry.saved'));
  }

  return (
    <Screen
      isFocusable={!canRecord}
      title={subjectName}
      subtitle={joinDetails(exam.name, formatSectionName(marks))}
      toolbar={<RunningStatistics {...scoreProps} studentCount={students.length} />}
      footer={canRecord && <SubmitButton form={form} submitLabel={t('exams.entry.save')} />}
    >
      <Grid wideColumnCount={2} gap={16}>
        <Column>
          {!canRecord && <Notice icon="lock-outline" message={t('exams.entry.readOnly')} />}
          {/* Not virtualized, because the next input must be mounted to take the focus. */}
          <RowGroup>
            {students.map((student, index) => (
              <MarkRow
                {...scoreProps}
                key={student.id}
                student={student}
                isEditable={canRecord}
                hasInitialFocus={student === firstBlankStudent}
                registerInput={input => {
                  inputs.current[index] = input;
                }}
                onNext={
                  index + 1 < students.length ? () => inputs.current[index + 1]?.focus() : undefined
                }
              />
            ))}
          </RowGroup>
        </Column>
        <Column>
          <GradeDistribution {...scoreProps} />
          {canRecord && <Notice message={t('exams.entry.blankHint')} />}
        </Column>
      </Grid>
    </Screen>
  );
}
