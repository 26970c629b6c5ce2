import type { DelegationInput, ScheduleSlotInput } from '@riwaq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/common/Button';
import { useConfirmedWrite } from '../../../hooks/useConfirmedWrite';
import { useWrite } from '../../../hooks/useWrite';
import {
  removeScheduleRecord,
  saveScheduleRecord,
  type ScheduleRecordKind,
} from '../../../services/scheduleApi';
import { generateId } from '../../../utils/generateId';

interface ScheduleRecordEditor {
  saveRecord: (input: ScheduleSlotInput | DelegationInput) => Promise<void>;
  sheetProps: { title: string; secondaryAction?: ButtonProps; onClose: () => void };
}

/** Saves and removes the record of a FormSheet. `recordId` is undefined for a new record. */
export function useScheduleRecordEditor(
  kind: ScheduleRecordKind,
  organizationId: string,
  recordId: string | undefined,
  onClose: () => void,
): ScheduleRecordEditor {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const sendConfirmedWrite = useConfirmedWrite();
  const [key] = useState(() => ({ organizationId, id: recordId ?? generateId() }));

  const removeAction = {
    label: t('common.remove'),
    onPress: () =>
      sendConfirmedWrite({
        title: t(`schedule.${kind}.removeQuestion`),
        message: t(`schedule.${kind}.removeMessage`),
        confirmLabel: t('common.remove'),
        write: removeScheduleRecord(kind, key),
        savedMessage: t(`schedule.${kind}.removed`),
        onSent: onClose,
      }),
  };

  return {
    async saveRecord(input) {
      await sendWrite(saveScheduleRecord(kind, key, input), t(`schedule.${kind}.saved`));
      onClose();
    },
    sheetProps: recordId
      ? { title: t(`schedule.${kind}.edit`), secondaryAction: removeAction, onClose }
      : { title: t(`schedule.${kind}.add`), onClose },
  };
}
