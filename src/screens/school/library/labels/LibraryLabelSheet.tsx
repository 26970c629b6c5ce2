import { libraryLabelSchema, type LibraryLabel, type LibraryLabelKind } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { TextField } from '../../../../components/forms/TextField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useConfirmedWrite } from '../../../../hooks/useConfirmedWrite';
import { useWrite } from '../../../../hooks/useWrite';
import { removeLibraryLabel, saveLibraryLabel } from '../../../../services/libraryApi';
import { generateId } from '../../../../utils/generateId';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';

interface LibraryLabelSheetProps extends SchoolSheetProps {
  kind: LibraryLabelKind;
  /** Undefined for a new label. */
  label?: LibraryLabel;
  onSaved?: (labelId: string) => void;
}

export function LibraryLabelSheet({
  organizationId,
  kind,
  label,
  onSaved,
  onClose,
}: LibraryLabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(() => label?.id ?? generateId());
  const sendWrite = useWrite();
  const sendConfirmedWrite = useConfirmedWrite();
  const form = useAppForm({
    schema: libraryLabelSchema,
    defaultValues: { name: label?.name ?? '' },
    errorFields: { ALREADY_EXISTS: 'name' },
    async onSubmit({ name }) {
      // Inside a book's form, the field that selects the label is confirmation enough.
      const savedMessage = onSaved ? undefined : t('school.saved', { name });
      await sendWrite(saveLibraryLabel(kind, { organizationId, id }, name), savedMessage);
      onSaved?.(id);
      onClose();
    },
  });

  function confirmRemoval(name: string): Promise<void> {
    return sendConfirmedWrite({
      title: t('school.removeQuestion', { name }),
      message: t('library.labels.removeMessage'),
      confirmLabel: t('common.remove'),
      write: removeLibraryLabel(kind, { organizationId, id }, name),
      savedMessage: t('school.removed', { name }),
      onSent: onClose,
    });
  }

  return (
    <FormSheet
      form={form}
      title={t(`library.labels.${kind}.${label ? 'field' : 'add'}`)}
      secondaryAction={
        label && { label: t('common.remove'), onPress: () => confirmRemoval(label.name) }
      }
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('school.name')}
        placeholder={t(`library.labels.${kind}.example`)}
      />
    </FormSheet>
  );
}
