import type { CurrentUser, ListingRequest, Membership, ReceivedInvitation } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { TextButton } from '../../components/common/TextButton';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { combineQueries, QueryView } from '../../components/states/QueryView';
import { ORGANIZATION_ICONS } from '../../constants/icons';
import { useGetCurrentUserQuery } from '../../services/currentUserApi';
import { useListOwnListingRequestsQuery } from '../../services/onboardingApi';
import { useListRedeemedInvitationsQuery } from '../../services/teamApi';
import { joinDetails } from '../../utils/joinDetails';
import { useConfirmRoleRemoval } from '../mosqueAdmin/team/useConfirmRoleRemoval';
import { ListingRequestCard } from './ListingRequestCard';
import { useOpenPortal } from './useOpenPortal';

const ALWAYS_REFETCH = { refetchOnMountOrArgChange: true };

function MembershipRow({
  membership,
  user,
}: {
  membership: Membership;
  user: CurrentUser;
}): ReactNode {
  const { t } = useTranslation();
  const openPortal = useOpenPortal();
  const confirmRemoval = useConfirmRoleRemoval(membership);
  const { organizationName, organizationType, role, listingStatus } = membership;

  return (
    <ListRow
      icon={ORGANIZATION_ICONS[organizationType]}
      title={organizationName}
      subtitle={joinDetails(
        t(`common.roles.${role}`),
        listingStatus === 'listed' ? null : t(`onboarding.listingStatuses.${listingStatus}`),
      )}
      onPress={() => openPortal(membership)}
      actions={
        <TextButton
          color="danger"
          label={t('team.leave.action')}
          accessibilityLabel={t('team.leave.label', { organizationName })}
          onPress={() => confirmRemoval({ userId: user.id, name: user.name, role })}
        />
      }
    />
  );
}

function NewRoleLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="home-plus-outline"
        title={t('onboarding.register.title')}
        subtitle={t('onboarding.roles.registerHint')}
        to={{ screen: 'RegisterOrganization' }}
      />
      <ListRow
        icon="key-outline"
        tone="success"
        title={t('team.join.title')}
        subtitle={t('onboarding.roles.joinHint')}
        to={{ screen: 'JoinOrganization' }}
      />
    </RowGroup>
  );
}

function OpenRequests({
  requests,
  invitations,
}: {
  requests: ListingRequest[];
  invitations: ReceivedInvitation[];
}): ReactNode {
  const { t } = useTranslation();
  const unapprovedRequests = requests.filter(({ status }) => status !== 'approved');
  if (unapprovedRequests.length === 0 && invitations.length === 0) {
    return null;
  }
  return (
    <Section title={t('onboarding.roles.requests')}>
      {unapprovedRequests.map(request => (
        <ListingRequestCard key={request.organization.id} request={request} />
      ))}
      {invitations.map(({ id, organizationName, role }) => (
        <RowGroup key={id}>
          <ListRow
            icon="account-clock-outline"
            tone="warning"
            title={organizationName}
            subtitle={joinDetails(t(`common.roles.${role}`), t('onboarding.roles.waitingForAdmin'))}
          />
        </RowGroup>
      ))}
    </Section>
  );
}

export function RolesScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: user, refetch: refetchUser } = useGetCurrentUserQuery(undefined, ALWAYS_REFETCH);
  const query = combineQueries(
    useListOwnListingRequestsQuery(undefined, ALWAYS_REFETCH),
    useListRedeemedInvitationsQuery(undefined, ALWAYS_REFETCH),
  );

  return (
    <Screen
      isNarrow
      title={t('onboarding.roles.title')}
      onRefresh={() => Promise.all([refetchUser(), query.refetch()])}
    >
      <QueryView isCompact query={query}>
        {([requests, invitations]) => (
          <OpenRequests requests={requests} invitations={invitations} />
        )}
      </QueryView>
      {user && user.memberships.length > 0 && (
        <Section title={t('navigation.switchRole')}>
          <RowGroup>
            {user.memberships.map(membership => (
              <MembershipRow
                key={membership.organizationId + membership.role}
                membership={membership}
                user={user}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('onboarding.roles.add')}>
        <NewRoleLinks />
      </Section>
    </Screen>
  );
}
