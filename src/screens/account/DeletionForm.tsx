import { deleteAccountSchema } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { PasswordField } from '../../components/forms/PasswordField';
import { Section } from '../../components/layout/Section';
import { useAppForm } from '../../hooks/useAppForm';
import { useConfirm, useSnackbar } from '../../hooks/useOverlays';
import { deleteAccount } from '../../services/accountApi';
import { useAppDispatch } from '../../store/storeHooks';

export function DeletionForm({
  hasRenewingSubscription,
}: {
  hasRenewingSubscription: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirm();
  const form = useAppForm({
    schema: deleteAccountSchema,
    defaultValues: { currentPassword: '' },
    async onSubmit({ currentPassword }) {
      const isConfirmed = await requestConfirmation({
        title: t('account.deletion.confirm.title'),
        message: t('account.deletion.confirm.message'),
        confirmLabel: t('account.deletion.confirm.action'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await dispatch(deleteAccount(currentPassword));
        showSnackbar({ message: t('account.deletion.done') });
      }
    },
  });

  return (
    <Section title={t('account.deletion.formTitle')}>
      <Card gap={16}>
        {hasRenewingSubscription && (
          <Notice
            tone="warning"
            message={t('account.deletion.subscriptionWarning')}
            action={{ label: t('common.view'), to: { screen: 'Premium' } }}
          />
        )}
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('account.currentPassword')}
          autoComplete="current-password"
          enterKeyHint="go"
        />
        {form.submitError ? <Notice tone="danger" message={form.submitError} /> : null}
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('account.deletion.submit')}
          onPress={form.submit}
        />
      </Card>
    </Section>
  );
}
