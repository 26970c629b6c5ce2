import {
  INVITATION_LIFETIME_DAYS,
  invitationSchema,
  MAX_UNLISTED_INVITATION_COUNT,
  ROLES_BY_ORGANIZATION_TYPE,
  type Invitation,
  type Membership,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { EmailField } from '../../../components/forms/EmailField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { SelectField } from '../../../components/forms/SelectField';
import { useAppForm } from '../../../hooks/useAppForm';
import { useCreateInvitationMutation } from '../../../services/teamApi';
import { generateId } from '../../../utils/generateId';

const INVITATION_METHODS = ['email', 'code'] as const;

interface NewInvitationSheetProps {
  membership: Membership;
  onCreated: (invitation: Invitation) => void;
  onClose: () => void;
}

export function NewInvitationSheet({
  membership,
  onCreated,
  onClose,
}: NewInvitationSheetProps): ReactNode {
  const { t } = useTranslation();
  const [createInvitation] = useCreateInvitationMutation();
  const [invitationId] = useState(generateId);
  const { organizationId, organizationType, listingStatus } = membership;
  const roles = ROLES_BY_ORGANIZATION_TYPE[organizationType];
  const form = useAppForm({
    schema: invitationSchema,
    defaultValues: { role: roles[0], email: '' },
    onSubmit: async input =>
      onCreated(await createInvitation({ ...input, organizationId, invitationId }).unwrap()),
  });
  const [role, email] = useWatch({ control: form.control, name: ['role', 'email'] });
  const method = email === null ? 'code' : 'email';

  return (
    <FormSheet
      form={form}
      title={t('team.invite.title')}
      subtitle={membership.organizationName}
      submitLabel={t(`team.invite.methods.${method}.submit`)}
      onClose={onClose}
    >
      <SegmentedControl
        accessibilityLabel={t('team.invite.title')}
        options={INVITATION_METHODS.map(value => ({
          value,
          label: t(`team.invite.methods.${value}.label`),
        }))}
        value={method}
        onChange={nextMethod =>
          form.setValue('email', nextMethod === 'code' ? null : (email ?? ''))
        }
      />
      {method === 'email' && (
        <EmailField form={form} name="email" label={t('auth.email')} autoComplete="off" />
      )}
      {roles.length > 1 ? (
        <SelectField
          form={form}
          name="role"
          appearance="chips"
          label={t('team.columns.role')}
          hint={t(`team.roleDescriptions.${role}`)}
          options={roles.map(value => ({ value, label: t(`common.roles.${value}`) }))}
        />
      ) : (
        <AppText color="secondary">{t(`team.roleDescriptions.${role}`)}</AppText>
      )}
      <Notice
        message={t(`team.invite.methods.${method}.hint`, { days: INVITATION_LIFETIME_DAYS })}
      />
      {(role === 'parent' || role === 'student') && (
        <Notice tone="warning" message={t('team.invite.unlinkedHint')} />
      )}
      {listingStatus !== 'listed' && (
        <Notice
          tone="warning"
          message={t('team.invite.unlistedLimit', { limit: MAX_UNLISTED_INVITATION_COUNT })}
        />
      )}
    </FormSheet>
  );
}
