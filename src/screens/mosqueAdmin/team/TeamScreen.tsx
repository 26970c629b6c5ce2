import type { Invitation } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useMembership } from '../../../hooks/useCurrentUser';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useGetPortalOverviewQuery } from '../../../services/profileApi';
import { InvitationTable } from './InvitationTable';
import { MemberTable } from './MemberTable';
import { NewInvitationSheet } from './NewInvitationSheet';
import { useInvitationDisplay } from './useInvitationDisplay';

const TEAM_VIEWS = ['members', 'invitations'] as const;

export function TeamScreen({ route }: RouteScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const { organizationId, view = 'members' } = route.params;
  const membership = useMembership(organizationId);
  const { data: overview } = useGetPortalOverviewQuery(organizationId);
  const unconfirmedCount = overview?.unconfirmedMemberCount;
  const [isInviting, setIsInviting] = useState(false);
  const { showInvitation, codeSheet } = useInvitationDisplay(membership.organizationName);

  function showCreatedInvitation(invitation: Invitation): void {
    setIsInviting(false);
    setParams({ view: 'invitations' });
    showInvitation(invitation);
  }

  const secondAdminPrompt = membership.organizationType === 'mosque' &&
    overview?.adminCount === 1 && (
      <EmptyState
        isCompact
        icon="account-multiple-plus-outline"
        title={t('team.onlyAdmin.title')}
        message={t('team.onlyAdmin.message')}
        action={{
          variant: 'tinted',
          label: t('team.onlyAdmin.action'),
          onPress: () => setIsInviting(true),
        }}
      />
    );

  return (
    <Screen
      title={t('team.title')}
      subtitle={t('team.subtitle')}
      isScrollable={false}
      actions={[
        {
          icon: 'account-plus-outline',
          label: t('team.invite.action'),
          isPrimary: true,
          onPress: () => setIsInviting(true),
        },
      ]}
      toolbar={
        <View style={{ maxWidth: 420 }}>
          <SegmentedControl
            accessibilityLabel={t('team.title')}
            options={TEAM_VIEWS.map(value => ({ value, label: t(`team.views.${value}`) }))}
            value={view}
            onChange={nextView => setParams({ view: nextView })}
          />
        </View>
      }
    >
      {view === 'members' && unconfirmedCount ? (
        <Notice
          tone="warning"
          icon="account-clock-outline"
          message={t('team.unconfirmedCount', { count: unconfirmedCount })}
          action={{ label: t('common.view'), onPress: () => setParams({ view: 'invitations' }) }}
        />
      ) : null}
      {view === 'members' ? (
        <MemberTable membership={membership} footer={secondAdminPrompt} />
      ) : (
        <InvitationTable
          membership={membership}
          onInvite={() => setIsInviting(true)}
          onShare={showInvitation}
        />
      )}
      {isInviting && (
        <NewInvitationSheet
          membership={membership}
          onCreated={showCreatedInvitation}
          onClose={() => setIsInviting(false)}
        />
      )}
      {codeSheet}
    </Screen>
  );
}
