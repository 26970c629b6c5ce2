import type { Invitation } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Section } from '../../../../components/layout/Section';
import { QueryView } from '../../../../components/states/QueryView';
import { useMembership } from '../../../../hooks/useCurrentUser';
import { useGetStudentAccountsQuery } from '../../../../services/studentAccountsApi';
import { useInvitationDisplay } from '../../../mosqueAdmin/team/useInvitationDisplay';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { LinkedAccountRow, StudentInvitationRow } from './StudentAccountRows';
import { StudentInvitationSheet } from './StudentInvitationSheet';

export function StudentAccountsSection({
  organizationId,
  student,
}: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const { organizationName } = useMembership(organizationId);
  const query = useGetStudentAccountsQuery({ organizationId, studentId: student.id });
  const [isInviting, setIsInviting] = useState(false);
  const { showInvitation, codeSheet } = useInvitationDisplay(organizationName);

  function showCreatedInvitation(invitation: Invitation): void {
    setIsInviting(false);
    showInvitation(invitation);
  }

  return (
    <Section
      title={t('students.accounts.title')}
      action={{ label: t('team.invite.action'), onPress: () => setIsInviting(true) }}
    >
      <QueryView isCompact query={query}>
        {({ accounts, invitations }) => (
          <RowGroup>
            {accounts.map(account => (
              <LinkedAccountRow
                key={account.userId + account.role}
                organizationId={organizationId}
                student={student}
                account={account}
              />
            ))}
            {invitations.map(invitation => (
              <StudentInvitationRow
                key={invitation.id}
                organizationId={organizationId}
                invitation={invitation}
                onShare={() => showInvitation(invitation)}
              />
            ))}
            {accounts.length + invitations.length === 0 && (
              <ListRow
                icon="email-plus-outline"
                title={t('students.accounts.empty.title')}
                subtitle={t('students.accounts.empty.message')}
                onPress={() => setIsInviting(true)}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
      {isInviting && (
        <StudentInvitationSheet
          organizationId={organizationId}
          student={student}
          onCreated={showCreatedInvitation}
          onClose={() => setIsInviting(false)}
        />
      )}
      {codeSheet}
    </Section>
  );
}
