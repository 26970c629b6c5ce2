import { assignmentSchema, type Assignment } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../../components/common/Button';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useLanguage } from '../../../../hooks/useLanguage';
import { useWrite } from '../../../../hooks/useWrite';
import { saveAssignment } from '../../../../services/assignmentsApi';
import { generateId } from '../../../../utils/generateId';
import { formatAssignmentTitle } from '../assignmentTexts';
import { useTaughtSections } from '../useTaughtSections';
import { AssignmentFields } from './AssignmentFields';
import { buildAssignmentFromInput, toFormValues } from './assignmentValues';

interface AssignmentSheetProps {
  organizationId: string;
  title: string;
  subtitle?: string;
  /** With an `id`, the sheet edits that assignment. */
  initialValues: Partial<Assignment>;
  isTargetFixed?: boolean;
  secondaryAction?: ButtonProps;
  onSaved?: (assignment: Assignment) => void;
  onClose: () => void;
}

export function AssignmentSheet({
  organizationId,
  initialValues,
  isTargetFixed = false,
  onSaved,
  ...sheetProps
}: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sendWrite = useWrite();
  const sections = useTaughtSections(organizationId);
  const [assignmentId] = useState(() => initialValues.id ?? generateId());
  const form = useAppForm({
    schema: assignmentSchema,
    defaultValues: toFormValues(initialValues),
    async onSubmit(input) {
      const section = sections.find(({ id }) => id === input.sectionId);
      const assignment = buildAssignmentFromInput({ organizationId, assignmentId }, input, section);
      const name = formatAssignmentTitle(assignment, language);
      const write = saveAssignment(assignment, input, { name, isNew: !initialValues.id });
      await sendWrite(write, t('school.saved', { name }));
      sheetProps.onClose();
      onSaved?.(assignment);
    },
  });

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={initialValues.id ? undefined : t('lessons.form.submit')}
    >
      <AssignmentFields form={form} sections={sections} isTargetFixed={isTargetFixed} />
    </FormSheet>
  );
}
