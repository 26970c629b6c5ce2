import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { Column } from '../layout/Flex';
import { Screen, type ScreenProps } from '../layout/Screen';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';

/** A Screen with a fixed submit button, which asks before discarding input. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  secondaryAction,
  children,
  ...screenProps
}: SubmitButtonProps<Values> & Omit<ScreenProps, 'footer'>): ReactNode {
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  return (
    <Screen
      isNarrow
      {...screenProps}
      footer={
        <SubmitButton form={form} submitLabel={submitLabel} secondaryAction={secondaryAction} />
      }
    >
      <Column gap={16}>{children}</Column>
    </Screen>
  );
}
