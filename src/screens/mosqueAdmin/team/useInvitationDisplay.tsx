import type { Invitation } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../hooks/useOverlays';
import { InvitationCodeSheet } from './InvitationCodeSheet';

interface InvitationDisplay {
  /** Confirms an emailed invitation, and opens `codeSheet` for a shareable one. */
  showInvitation: (invitation: Invitation) => void;
  codeSheet: ReactNode;
}

export function useInvitationDisplay(organizationName: string): InvitationDisplay {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [sharedInvitation, setSharedInvitation] = useState<Invitation | null>(null);

  return {
    showInvitation(invitation) {
      if (invitation.email) {
        showSnackbar({ message: t('team.invite.sent', { email: invitation.email }) });
      } else {
        setSharedInvitation(invitation);
      }
    },
    codeSheet: sharedInvitation?.code ? (
      <InvitationCodeSheet
        code={sharedInvitation.code}
        role={sharedInvitation.role}
        organizationName={organizationName}
        onClose={() => setSharedInvitation(null)}
      />
    ) : null,
  };
}
