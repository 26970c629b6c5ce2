import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useConfirmDiscard, useUnloadGuard } from '../../hooks/useUnsavedChangesGuard';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';

/** A Sheet with a submit button, which asks before discarding input. `onSubmit` closes it. */
export function FormSheet<Values extends FieldValues>({
  form,
  submitLabel,
  secondaryAction,
  onClose,
  ...sheetProps
}: SubmitButtonProps<Values> & Omit<SheetProps, 'footer'>): ReactNode {
  const confirmDiscard = useConfirmDiscard();
  useUnloadGuard(form.hasUnsavedChanges);

  async function requestClose(): Promise<void> {
    if (!form.hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      footer={
        <SubmitButton form={form} submitLabel={submitLabel} secondaryAction={secondaryAction} />
      }
    />
  );
}
