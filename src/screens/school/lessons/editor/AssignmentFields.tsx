import {
  ASSIGNMENT_CYCLES,
  ASSIGNMENT_KINDS,
  formatSectionName,
  type AssignmentInput,
  type TeachingSection,
} from '@riwaq/core';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { FieldGrid } from '../../../../components/forms/FieldGrid';
import { NumberField } from '../../../../components/forms/NumberField';
import { SelectField } from '../../../../components/forms/SelectField';
import { TextField } from '../../../../components/forms/TextField';
import type { AppForm } from '../../../../hooks/useAppForm';
import { toNamedOptions } from '../../shared/schoolOptions';
import { PassageFields } from '../passage/PassageFields';

interface AssignmentFieldsProps {
  form: AppForm<AssignmentInput>;
  sections: TeachingSection[];
  /** Hides the section and the kind, which cannot change once a student is marked. */
  isTargetFixed: boolean;
}

export function AssignmentFields({
  form,
  sections,
  isTargetFixed,
}: AssignmentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [kind, sectionId] = useWatch({ control: form.control, name: ['kind', 'sectionId'] });
  const subjects = sections.find(section => section.id === sectionId)?.subjects ?? [];
  const { subscribe, setValue } = form;

  // A subject belongs to one class, so choosing a section clears it.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type }) {
          if (type === 'change' && name === 'sectionId') {
            setValue('subjectId', '');
          }
        },
      }),
    [subscribe, setValue],
  );

  return (
    <>
      {!isTargetFixed && (
        <SegmentedControl
          accessibilityLabel={t('lessons.form.kind')}
          options={ASSIGNMENT_KINDS.map(value => ({ value, label: t(`lessons.kinds.${value}`) }))}
          value={kind}
          onChange={value => form.setValue('kind', value)}
        />
      )}
      {!isTargetFixed && (
        <SelectField
          form={form}
          name="sectionId"
          label={t('school.section')}
          options={sections.map(section => ({
            value: section.id,
            label: formatSectionName(section),
          }))}
        />
      )}
      {kind === 'quran' ? (
        <PassageFields form={form} name="passage" />
      ) : (
        <>
          <SelectField
            form={form}
            name="subjectId"
            label={t('school.subject')}
            options={toNamedOptions(subjects)}
          />
          <TextField
            form={form}
            name="description"
            multiline
            label={t('lessons.form.description')}
            placeholder={t('lessons.form.descriptionExample')}
          />
        </>
      )}
      <SelectField
        form={form}
        name="cycle"
        appearance="chips"
        label={t('lessons.form.cycle')}
        options={ASSIGNMENT_CYCLES.map(value => ({ value, label: t(`lessons.cycles.${value}`) }))}
      />
      <DateTimeField form={form} name="dueDate" mode="date" label={t('lessons.form.dueDate')} />
      <FieldGrid>
        <NumberField
          form={form}
          name="fullMarks"
          inputMode="numeric"
          label={t('lessons.form.fullMarks')}
        />
        <NumberField
          form={form}
          name="deductPerMistake"
          label={t('lessons.form.deductPerMistake')}
        />
      </FieldGrid>
      {kind === 'quran' && (
        <TextField form={form} name="description" label={t('lessons.form.instructions')} />
      )}
    </>
  );
}
