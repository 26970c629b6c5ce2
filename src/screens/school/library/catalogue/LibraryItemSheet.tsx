import { libraryItemSchema, type LibraryItem } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldGrid } from '../../../../components/forms/FieldGrid';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { TextField } from '../../../../components/forms/TextField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useConfirmedWrite } from '../../../../hooks/useConfirmedWrite';
import { useWrite } from '../../../../hooks/useWrite';
import { removeLibraryItem, saveLibraryItem } from '../../../../services/libraryApi';
import { generateId } from '../../../../utils/generateId';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { AcquisitionFields, createDefaultAcquisition } from '../acquisitions/AcquisitionFields';
import { LibraryLabelField } from '../labels/LibraryLabelField';

interface LibraryItemSheetProps extends SchoolSheetProps {
  /** Undefined for a new item. */
  item?: LibraryItem;
  onRemoved?: () => void;
}

export function LibraryItemSheet({
  organizationId,
  item,
  onClose,
  onRemoved,
}: LibraryItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const sendConfirmedWrite = useConfirmedWrite();
  const today = useSchoolToday(organizationId);
  const [newId] = useState(generateId);
  const key = { organizationId, id: item?.id ?? newId };
  const form = useAppForm({
    schema: libraryItemSchema,
    defaultValues: item ?? {
      title: '',
      author: '',
      categoryId: null,
      locationId: null,
      acquisition: createDefaultAcquisition(today),
    },
    async onSubmit(input) {
      await sendWrite(saveLibraryItem(key, input), t('school.saved', { name: input.title }));
      onClose();
    },
  });

  function confirmRemoval(name: string): Promise<void> {
    return sendConfirmedWrite({
      title: t('school.removeQuestion', { name }),
      message: t('library.item.removeMessage'),
      confirmLabel: t('library.item.remove'),
      write: removeLibraryItem(key, name),
      savedMessage: t('school.removed', { name }),
      onSent() {
        onClose();
        onRemoved?.();
      },
    });
  }

  return (
    <FormSheet
      form={form}
      title={t(item ? 'library.item.edit' : 'library.item.add')}
      secondaryAction={
        item && { label: t('common.remove'), onPress: () => confirmRemoval(item.title) }
      }
      onClose={onClose}
    >
      <TextField
        form={form}
        name="title"
        label={t('library.item.titleField')}
        autoCapitalize="words"
        nextFieldName="author"
      />
      <TextField
        form={form}
        name="author"
        label={t('library.item.author')}
        autoCapitalize="words"
      />
      <FieldGrid>
        <LibraryLabelField
          organizationId={organizationId}
          form={form}
          kind="categories"
          name="categoryId"
        />
        <LibraryLabelField
          organizationId={organizationId}
          form={form}
          kind="locations"
          name="locationId"
        />
      </FieldGrid>
      {!item && <AcquisitionFields organizationId={organizationId} form={form} />}
    </FormSheet>
  );
}
