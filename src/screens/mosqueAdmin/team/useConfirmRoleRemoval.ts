import type { Membership, TeamMember } from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useConfirm, useSnackbar } from '../../../hooks/useOverlays';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRemoveMemberRoleMutation } from '../../../services/teamApi';

type MemberRole = Pick<TeamMember, 'userId' | 'name' | 'role'>;

/** Asks, then removes a role in the organization. For the user's own role, the texts say "leave". */
export function useConfirmRoleRemoval({
  organizationId,
  organizationName,
}: Membership): (member: MemberRole) => Promise<void> {
  const { t } = useTranslation();
  const currentUserId = useCurrentUser()?.id;
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const { navigateTo } = useAppNavigation();
  const [removeMemberRole] = useRemoveMemberRoleMutation();

  return async ({ userId, name, role }) => {
    const action = userId === currentUserId ? 'leave' : 'remove';
    const names = { name, organizationName, role: t(`common.roles.${role}`) };
    const isConfirmed = await requestConfirmation({
      title: t(`team.${action}.title`, names),
      message: t(
        action === 'remove' && role === 'teacher'
          ? 'team.remove.teacherMessage'
          : `team.${action}.message`,
        names,
      ),
      confirmLabel: t(`team.${action}.submit`),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await removeMemberRole({ organizationId, userId, role }).unwrap();
    showSnackbar({ message: t(`team.${action}.done`, names) });
    if (action === 'leave') {
      navigateTo({ screen: 'Home' });
    }
  };
}
