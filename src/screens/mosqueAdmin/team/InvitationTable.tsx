import { formatInvitationCode, getZonedDate, type Invitation, type Membership } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { Row } from '../../../components/layout/Flex';
import { DataTable, type TableColumn } from '../../../components/lists/DataTable';
import { usePagingProps } from '../../../components/lists/PagedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { useListInvitationsInfiniteQuery } from '../../../services/teamApi';
import { joinDetails } from '../../../utils/joinDetails';
import { InvitationActions } from './InvitationActions';
import { RoleLabel } from './RoleLabel';

interface InvitationTableProps {
  membership: Membership;
  onInvite: () => void;
  onShare: (invitation: Invitation) => void;
}

function getInviteeName({ redeemer, email, code }: Invitation): string {
  return redeemer?.name ?? email ?? formatInvitationCode(code ?? '');
}

export function InvitationTable({
  membership,
  onInvite,
  onShare,
}: InvitationTableProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow();
  const { organizationId, timeZone } = membership;
  const query = useListInvitationsInfiniteQuery(organizationId, {
    refetchOnMountOrArgChange: true,
  });
  const pagingProps = usePagingProps(query);
  const hasExpired = (invitation: Invitation): boolean => new Date(invitation.expiresAt) <= now;

  function describeInvitee({ redeemer, email, studentNames }: Invitation): string {
    if (studentNames.length > 0) {
      return joinDetails(
        redeemer?.email,
        t('team.invitations.students', { names: joinDetails(...studentNames) }),
      );
    }
    return (
      redeemer?.email ?? (email ? t('team.invitations.emailed') : t('team.invitations.shared'))
    );
  }

  function renderStatus(invitation: Invitation): ReactNode {
    if (invitation.redeemer) {
      return <StatusLabel tone="warning" label={t('team.invitations.redeemed')} />;
    }
    if (hasExpired(invitation)) {
      return <StatusLabel tone="danger" label={t('team.invitations.expired')} />;
    }
    const date = formatDate(
      getZonedDate(new Date(invitation.expiresAt), timeZone),
      'dayMonthShort',
    );
    return <StatusLabel label={t('team.invitations.expires', { date })} />;
  }

  function renderActions(invitation: Invitation): ReactNode {
    const isShareable = invitation.code !== null && !hasExpired(invitation);
    return (
      <InvitationActions
        key={invitation.id}
        organizationId={organizationId}
        invitation={invitation}
        name={getInviteeName(invitation)}
        onShare={isShareable ? () => onShare(invitation) : undefined}
      />
    );
  }

  function renderPhoneRow(invitation: Invitation): ReactNode {
    const { redeemer, email, role } = invitation;
    return (
      <ListRow
        leading={
          redeemer ? (
            <Avatar name={redeemer.name} />
          ) : (
            <IconTile icon={email ? 'email-outline' : 'key-outline'} />
          )
        }
        title={getInviteeName(invitation)}
        subtitle={describeInvitee(invitation)}
        actions={!redeemer && renderActions(invitation)}
      >
        <Row gap={4} isWrapping>
          <RoleLabel role={role} />
          {renderStatus(invitation)}
        </Row>
        {redeemer && (
          <Row isWrapping style={{ marginTop: 8 }}>
            {renderActions(invitation)}
          </Row>
        )}
      </ListRow>
    );
  }

  const columns: TableColumn<Invitation>[] = [
    { title: t('team.columns.invitee'), flex: 3, renderCell: getInviteeName },
    { title: t('team.columns.details'), flex: 3, renderCell: describeInvitee },
    { title: t('team.columns.role'), flex: 2, renderCell: ({ role }) => <RoleLabel role={role} /> },
    { title: t('team.columns.status'), flex: 2, renderCell: renderStatus },
    { title: '', flex: 3, isEndAligned: true, renderCell: renderActions },
  ];

  return (
    <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
      {() => (
        <DataTable
          {...pagingProps}
          columns={columns}
          getKey={invitation => invitation.id}
          renderPhoneRow={renderPhoneRow}
          emptyState={
            <EmptyState
              icon="account-multiple-plus-outline"
              title={t('team.invitations.empty.title')}
              message={t('team.invitations.empty.message')}
              action={{ label: t('team.invite.title'), onPress: onInvite }}
            />
          }
        />
      )}
    </QueryView>
  );
}
