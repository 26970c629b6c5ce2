import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AppForm } from '../../hooks/useAppForm';
import { Button, type ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';
import { Column, Row } from '../layout/Flex';

export interface SubmitButtonProps<Values extends FieldValues> {
  form: AppForm<Values>;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** A button beside it, such as Delete. */
  secondaryAction?: ButtonProps;
}

/** The form's primary button, below any failure that belongs to no field. */
export function SubmitButton<Values extends FieldValues>({
  form,
  submitLabel,
  secondaryAction,
}: SubmitButtonProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={{ flexGrow: 1, flexShrink: 1 }}>
      {form.submitError ? <Notice tone="danger" message={form.submitError} /> : null}
      <Row gap={12} isWrapping>
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        <Button
          isExpanded
          label={submitLabel ?? t('common.save')}
          isLoading={form.formState.isSubmitting}
          onPress={form.submit}
        />
      </Row>
    </Column>
  );
}
