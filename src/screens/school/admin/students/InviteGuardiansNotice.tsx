import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/common/Notice';
import { useConfirm, useSnackbar } from '../../../../hooks/useOverlays';
import {
  useGetUninvitedGuardiansQuery,
  useInviteGuardiansMutation,
} from '../../../../services/studentAccountsApi';

/** Renders nothing when every guardian with an email has been invited. */
export function InviteGuardiansNotice({ organizationId }: { organizationId: string }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const [inviteGuardians] = useInviteGuardiansMutation();
  const count = useGetUninvitedGuardiansQuery(organizationId).currentData?.guardianCount ?? 0;

  async function sendInvitations(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('students.inviteAll.title'),
      message: t('students.inviteAll.message'),
      confirmLabel: t('students.inviteAll.submit'),
    });
    if (isConfirmed) {
      await inviteGuardians(organizationId).unwrap();
      showSnackbar({ message: t('students.inviteAll.done') });
    }
  }

  if (count === 0) {
    return null;
  }
  return (
    <Notice
      icon="email-plus-outline"
      message={t('students.inviteAll.notice', { count })}
      action={{ label: t('team.invite.action'), onPress: sendInvitations }}
    />
  );
}
