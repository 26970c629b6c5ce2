import { DEFAULT_GRADES, gradeScaleSchema, MAX_GRADE_COUNT, type GradeScale } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { IconButton } from '../../../../components/common/IconButton';
import { TextButton } from '../../../../components/common/TextButton';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { NumberField } from '../../../../components/forms/NumberField';
import { TextField } from '../../../../components/forms/TextField';
import { Column, Row } from '../../../../components/layout/Flex';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useWrite } from '../../../../hooks/useWrite';
import { saveGradeScale } from '../../../../services/examsApi';

interface GradeScaleSheetProps extends GradeScale {
  organizationId: string;
  onClose: () => void;
}

export function GradeScaleSheet({
  organizationId,
  grades,
  onClose,
}: GradeScaleSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const form = useAppForm({
    schema: gradeScaleSchema,
    defaultValues: { grades: [...grades] },
    async onSubmit(scale) {
      await sendWrite(saveGradeScale(organizationId, scale), t('exams.scale.saved'));
      onClose();
    },
  });
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: 'grades',
  });

  return (
    <FormSheet
      form={form}
      title={t('exams.scale.title')}
      subtitle={t('exams.scale.hint')}
      onClose={onClose}
    >
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-start">
          <Column isExpanded>
            <TextField form={form} name={`grades.${index}.letter`} label={t('exams.grade')} />
          </Column>
          <Column isExpanded>
            <NumberField
              form={form}
              name={`grades.${index}.minPct`}
              label={t('exams.scale.minPct')}
              trailing={
                <IconButton
                  variant="plain"
                  icon="trash-can-outline"
                  label={t('exams.scale.removeGrade', { number: index + 1 })}
                  isDisabled={fields.length === 1}
                  onPress={() => remove(index)}
                />
              }
            />
          </Column>
        </Row>
      ))}
      <Row justify="space-between" isWrapping>
        <Button
          isCompact
          variant="tinted"
          icon="plus"
          label={t('exams.scale.addGrade')}
          isDisabled={fields.length >= MAX_GRADE_COUNT}
          onPress={() => append({ letter: '', minPct: 0 })}
        />
        <TextButton
          label={t('exams.scale.useDefault')}
          onPress={() => replace([...DEFAULT_GRADES])}
        />
      </Row>
    </FormSheet>
  );
}
