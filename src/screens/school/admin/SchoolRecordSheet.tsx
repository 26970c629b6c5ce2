import { useState, type ReactNode } from 'react';
import type { DefaultValues, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useAppForm, type AppForm } from '../../../hooks/useAppForm';
import { useConfirmedWrite } from '../../../hooks/useConfirmedWrite';
import { useWrite } from '../../../hooks/useWrite';
import {
  removeSchoolRecord,
  saveSchoolRecord,
  type SchoolRecordKind,
} from '../../../services/schoolApi';
import { generateId } from '../../../utils/generateId';
import type { SchoolSheetProps } from '../shared/schoolSheetProps';

interface NamedInput {
  name: string;
}

interface SchoolRecordSheetProps<Input extends NamedInput> extends SchoolSheetProps {
  kind: SchoolRecordKind;
  /** Undefined for a new record. */
  record: { id: string; name: string } | undefined;
  schema: ZodType<NamedInput, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** The field that the return key moves to from the name. */
  nextFieldName?: FieldPath<NoInfer<Input>>;
  onRemoved?: () => void;
  /** The fields below the name. */
  children: (form: AppForm<Input>) => ReactNode;
}

/** Adds, edits or removes one of the named records that a school is set up with. */
export function SchoolRecordSheet<Input extends NamedInput>({
  organizationId,
  kind,
  record,
  schema,
  defaultValues,
  nextFieldName,
  onClose,
  onRemoved = onClose,
  children,
}: SchoolRecordSheetProps<Input>): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const sendConfirmedWrite = useConfirmedWrite();
  const [newId] = useState(generateId);
  const key = { organizationId, id: record?.id ?? newId };
  const nameField = 'name' as FieldPath<Input>;
  const form = useAppForm({
    schema,
    defaultValues,
    errorFields: { ALREADY_EXISTS: nameField },
    async onSubmit(input) {
      await sendWrite(saveSchoolRecord(kind, key, input), t('school.saved', { name: input.name }));
      onClose();
    },
  });

  function requestRemoval(name: string): Promise<void> {
    return sendConfirmedWrite({
      title: t('school.removeQuestion', { name }),
      message: t(`school.records.${kind}.removeMessage`),
      confirmLabel: t('common.remove'),
      write: removeSchoolRecord(kind, key, name),
      savedMessage: t('school.removed', { name }),
      onSent: onRemoved,
    });
  }

  return (
    <FormSheet
      form={form}
      title={t(`school.records.${kind}.${record ? 'edit' : 'add'}`)}
      secondaryAction={
        record && { label: t('common.remove'), onPress: () => requestRemoval(record.name) }
      }
      onClose={onClose}
    >
      <TextField
        form={form}
        name={nameField}
        nextFieldName={nextFieldName}
        label={t('school.name')}
        placeholder={t(`school.records.${kind}.example`)}
      />
      {children(form)}
    </FormSheet>
  );
}
