import type { Delegation } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import type { HeaderAction } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { combineQueries, QueryView } from '../../../components/states/QueryView';
import { useHasRole } from '../../../hooks/useCurrentUser';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useListDelegationsQuery } from '../../../services/scheduleApi';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import { useSchoolToday } from '../shared/useSchoolToday';
import { DelegationSheet } from './DelegationSheet';
import { DelegationTable } from './DelegationTable';

export function DelegationsScreen({ route }: RouteScreenProps<'Delegations'>): ReactNode {
  const { organizationId } = route.params;
  const { t } = useTranslation();
  const today = useSchoolToday(organizationId);
  const isAdmin = useHasRole(organizationId, ['school_admin']);
  const query = combineQueries(
    useListDelegationsQuery(organizationId),
    useGetSchoolQuery(organizationId),
  );
  const [editor, setEditor] = useState<{ delegation?: Delegation }>();
  const actions: HeaderAction[] = isAdmin
    ? [
        {
          icon: 'plus',
          label: t('schedule.delegation.add'),
          isPrimary: true,
          onPress: () => setEditor({}),
        },
      ]
    : [];

  return (
    <Screen
      isScrollable={false}
      title={t('schedule.delegation.title')}
      subtitle={t('schedule.delegation.subtitle')}
      actions={actions}
    >
      <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
        {([delegations, { teachers }]) => (
          <>
            <DelegationTable
              delegations={delegations}
              today={today}
              onEdit={isAdmin ? delegation => setEditor({ delegation }) : undefined}
              onRefresh={query.refetch}
              emptyState={
                <EmptyState
                  icon="account-switch-outline"
                  title={t('schedule.delegation.emptyTitle')}
                  message={t(
                    isAdmin
                      ? 'schedule.delegation.emptyAdminMessage'
                      : 'schedule.delegation.emptyTeacherMessage',
                  )}
                  action={actions[0]}
                />
              }
            />
            {editor && (
              <DelegationSheet
                organizationId={organizationId}
                teachers={teachers}
                delegation={editor.delegation}
                onClose={() => setEditor(undefined)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
