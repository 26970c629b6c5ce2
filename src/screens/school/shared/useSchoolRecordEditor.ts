import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/common/Button';
import { useConfirmedWrite } from '../../../hooks/useConfirmedWrite';
import { useWrite } from '../../../hooks/useWrite';
import {
  removeSchoolRecord,
  saveSchoolRecord,
  type SchoolRecordKind,
} from '../../../services/schoolApi';
import { generateId } from '../../../utils/generateId';

export interface SchoolSheetProps {
  organizationId: string;
  onClose: () => void;
}

interface SchoolRecordEditor {
  saveRecord: (input: { name: string }) => Promise<void>;
  /** For the FormSheet: its title, and a Remove button for an existing record. */
  sheetProps: { title: string; secondaryAction?: ButtonProps; onClose: () => void };
}

/** Saves and removes the record of a set-up sheet. `record` is undefined for a new one. */
export function useSchoolRecordEditor(
  kind: SchoolRecordKind,
  record: { id: string; name: string } | undefined,
  { organizationId, onClose, onRemoved = onClose }: SchoolSheetProps & { onRemoved?: () => void },
): SchoolRecordEditor {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const sendConfirmedWrite = useConfirmedWrite();
  const [newId] = useState(generateId);
  const key = { organizationId, id: record?.id ?? newId };

  function removeRecord(name: string): Promise<void> {
    return sendConfirmedWrite({
      title: t('school.removeQuestion', { name }),
      message: t(`school.records.${kind}.removeMessage`),
      confirmLabel: t('common.remove'),
      write: removeSchoolRecord(kind, key, name),
      savedMessage: t('school.removed', { name }),
      onSent: onRemoved,
    });
  }

  return {
    async saveRecord(input) {
      await sendWrite(saveSchoolRecord(kind, key, input), t('school.saved', { name: input.name }));
      onClose();
    },
    sheetProps: {
      title: t(`school.records.${kind}.${record ? 'edit' : 'add'}`),
      secondaryAction: record && {
        label: t('common.remove'),
        onPress: () => removeRecord(record.name),
      },
      onClose,
    },
  };
}
