import { libraryItemSchema, type LibraryAcquisition } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useConfirmedWrite } from '../../../../hooks/useConfirmedWrite';
import { useWrite } from '../../../../hooks/useWrite';
import { removeAcquisition, saveAcquisition } from '../../../../services/libraryApi';
import { generateId } from '../../../../utils/generateId';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { AcquisitionFields, createDefaultAcquisition } from './AcquisitionFields';

const formSchema = libraryItemSchema.pick({ acquisition: true }).required();

interface AcquisitionSheetProps extends SchoolSheetProps {
  itemId: string;
  title: string;
  /** Undefined for new copies. */
  acquisition?: LibraryAcquisition;
}

export function AcquisitionSheet({
  organizationId,
  itemId,
  title,
  acquisition,
  onClose,
}: AcquisitionSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useSchoolToday(organizationId);
  const [key] = useState(() => ({ organizationId, id: acquisition?.id ?? generateId() }));
  const sendWrite = useWrite();
  const sendConfirmedWrite = useConfirmedWrite();
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { acquisition: acquisition ?? createDefaultAcquisition(today) },
    async onSubmit(values) {
      await sendWrite(
        saveAcquisition(key, { ...values.acquisition, itemId }, title),
        t('library.acquisition.saved'),
      );
      onClose();
    },
  });

  function confirmRemoval(): Promise<void> {
    return sendConfirmedWrite({
      title: t('library.acquisition.removeQuestion'),
      message: t('library.acquisition.removeMessage'),
      confirmLabel: t('common.remove'),
      write: removeAcquisition(key, title),
      savedMessage: t('library.acquisition.removed'),
      onSent: onClose,
    });
  }

  return (
    <FormSheet
      form={form}
      title={t(acquisition ? 'library.acquisition.edit' : 'library.acquisition.add')}
      subtitle={title}
      secondaryAction={acquisition && { label: t('common.remove'), onPress: confirmRemoval }}
      onClose={onClose}
    >
      <AcquisitionFields organizationId={organizationId} form={form} />
    </FormSheet>
  );
}
