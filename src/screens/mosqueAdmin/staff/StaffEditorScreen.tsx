import type { StaffMember } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../../components/layout/Grid';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useIsWide } from '../../../hooks/useIsWide';
import { useWrite } from '../../../hooks/useWrite';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useGetOrganizationQuery } from '../../../services/organizationsApi';
import { saveStaffOrder } from '../../../services/profileApi';
import { generateId } from '../../../utils/generateId';
import { ReorderButtons } from '../ReorderButtons';
import { StaffMemberCard } from './StaffMemberCard';
import { StaffMemberSheet } from './StaffMemberSheet';

export function StaffEditorScreen({ route }: RouteScreenProps<'EditStaff'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const query = useGetOrganizationQuery(organizationId);
  const sendWrite = useWrite();
  const isWide = useIsWide();
  // A new member's id is not in `staff` yet.
  const [editedId, setEditedId] = useState<string | null>(null);
  const staff = query.currentData?.staff ?? [];
  const addAction = {
    icon: 'plus',
    label: t('profile.staff.add'),
    onPress: () => setEditedId(generateId()),
  } as const;

  function renderMember(member: StaffMember, index: number): ReactNode {
    return (
      <StaffMemberCard
        key={member.id}
        organizationId={organizationId}
        member={member}
        onEdit={() => setEditedId(member.id)}
      >
        <ReorderButtons
          items={staff}
          index={index}
          name={member.name}
          direction={isWide ? 'horizontal' : 'vertical'}
          onReorder={members => sendWrite(saveStaffOrder(organizationId, members))}
        />
      </StaffMemberCard>
    );
  }

  return (
    <Screen
      title={t('profile.staff.title')}
      subtitle={t('profile.staff.subtitle')}
      actions={staff.length > 0 ? [{ ...addAction, isPrimary: true }] : []}
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        placeholder={<LoadingPlaceholder shape="cards" wideColumnCount={2} />}
      >
        {() =>
          staff.length > 0 ? (
            <Grid wideColumnCount={2}>{staff.map(renderMember)}</Grid>
          ) : (
            <EmptyState
              icon="badge-account-outline"
              title={t('profile.staff.empty.title')}
              message={t('profile.staff.empty.message')}
              action={addAction}
            />
          )
        }
      </QueryView>
      {editedId !== null && (
        <StaffMemberSheet
          organizationId={organizationId}
          memberId={editedId}
          member={staff.find(({ id }) => id === editedId)}
          onClose={() => setEditedId(null)}
        />
      )}
    </Screen>
  );
}
