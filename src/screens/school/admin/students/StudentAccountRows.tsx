import { formatInvitationCode, type Invitation, type LinkedAccount } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/common/IconButton';
import { ListRow } from '../../../../components/common/ListRow';
import { Row } from '../../../../components/layout/Flex';
import { useNow } from '../../../../hooks/useNow';
import { useConfirm, useSnackbar } from '../../../../hooks/useOverlays';
import { useUnlinkStudentAccountMutation } from '../../../../services/studentAccountsApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { InvitationActions } from '../../../mosqueAdmin/team/InvitationActions';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';

export function LinkedAccountRow({
  organizationId,
  student,
  account,
}: Omit<ProfileSectionProps, 'isAdmin'> & { account: LinkedAccount }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const [unlinkAccount] = useUnlinkStudentAccountMutation();
  const { userId, name, email, role } = account;

  async function requestUnlinking(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('students.accounts.unlinkQuestion', { name }),
      message: t('students.accounts.unlinkMessage', { name: student.name }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await unlinkAccount({ organizationId, studentId: student.id, userId, role }).unwrap();
      showSnackbar({ message: t('students.accounts.unlinked') });
    }
  }

  return (
    <ListRow
      icon="account-check-outline"
      tone="success"
      title={name}
      subtitle={joinDetails(t(`common.roles.${role}`), email)}
      actions={
        <IconButton
          variant="plain"
          icon="link-variant-off"
          label={t('students.accounts.unlink', { name })}
          onPress={requestUnlinking}
        />
      }
    />
  );
}

interface StudentInvitationRowProps {
  organizationId: string;
  invitation: Invitation;
  onShare: () => void;
}

export function StudentInvitationRow({
  organizationId,
  invitation,
  onShare,
}: StudentInvitationRowProps): ReactNode {
  const { t } = useTranslation();
  const { redeemer, email, code, role, expiresAt } = invitation;
  const hasExpired = new Date(expiresAt) <= useNow();
  const name = redeemer?.name ?? email ?? formatInvitationCode(code ?? '');
  const statusText = hasExpired ? t('team.invitations.expired') : t('students.accounts.invited');
  const actions = (
    <InvitationActions
      organizationId={organizationId}
      invitation={invitation}
      name={name}
      onShare={code && !hasExpired ? onShare : undefined}
    />
  );

  return (
    <ListRow
      icon="account-clock-outline"
      tone="warning"
      title={name}
      subtitle={joinDetails(t(`common.roles.${role}`), redeemer?.email ?? statusText)}
      actions={!redeemer && actions}
    >
      {redeemer && (
        <Row isWrapping style={{ marginTop: 8 }}>
          {actions}
        </Row>
      )}
    </ListRow>
  );
}
