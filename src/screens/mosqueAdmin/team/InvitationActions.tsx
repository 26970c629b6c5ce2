import type { Invitation } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { useConfirm, useSnackbar } from '../../../hooks/useOverlays';
import {
  useConfirmInvitationMutation,
  useRevokeInvitationMutation,
} from '../../../services/teamApi';
import { joinDetails } from '../../../utils/joinDetails';

interface InvitationActionsProps {
  organizationId: string;
  invitation: Invitation;
  /** The redeemer's name, the address or the code. */
  name: string;
  /** Undefined when there is no usable code to share. */
  onShare?: () => void;
}

export function InvitationActions({
  organizationId,
  invitation,
  name,
  onShare,
}: InvitationActionsProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirm();
  const [revokeInvitation] = useRevokeInvitationMutation();
  const [confirmInvitation] = useConfirmInvitationMutation();
  const key = { organizationId, invitationId: invitation.id };

  async function confirmRedeemer(): Promise<void> {
    const { role, redeemer, studentNames } = invitation;
    const email = redeemer?.email;
    const isConfirmed = await requestConfirmation({
      title: t('team.confirm.title', { name }),
      message:
        studentNames.length > 0
          ? t('team.confirm.studentsMessage', { email, names: joinDetails(...studentNames) })
          : t('team.confirm.message', { email, description: t(`team.roleDescriptions.${role}`) }),
      confirmLabel: t('team.confirm.submit'),
    });
    if (isConfirmed) {
      await confirmInvitation(key).unwrap();
      showSnackbar({ message: t('team.confirm.done', { name }) });
    }
  }

  async function requestRevocation(action: 'revoke' | 'decline'): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`team.${action}.title`, { name }),
      message: t(`team.${action}.message`, { name }),
      confirmLabel: t(`team.${action}.action`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeInvitation(key).unwrap();
      showSnackbar({ message: t(`team.${action}.done`) });
    }
  }

  if (invitation.redeemer) {
    return (
      <>
        <Button
          isCompact
          variant="secondary"
          label={t('team.decline.action')}
          accessibilityLabel={t('team.decline.label', { name })}
          onPress={() => requestRevocation('decline')}
        />
        <Button
          isCompact
          label={t('team.confirm.action')}
          accessibilityLabel={t('team.confirm.label', { name })}
          onPress={confirmRedeemer}
        />
      </>
    );
  }
  return (
    <>
      {onShare && (
        <IconButton
          variant="tinted"
          icon="share-variant-outline"
          label={t('team.code.shareLabel', { code: name })}
          onPress={onShare}
        />
      )}
      <IconButton
        variant="plain"
        icon="trash-can-outline"
        label={t('team.revoke.label', { name })}
        onPress={() => requestRevocation('revoke')}
      />
    </>
  );
}
