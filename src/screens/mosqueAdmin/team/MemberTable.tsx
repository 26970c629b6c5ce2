import {
  ROLES_BY_ORGANIZATION_TYPE,
  type Membership,
  type Role,
  type TeamMember,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { FilterChip } from '../../../components/common/FilterChip';
import { ListRow } from '../../../components/common/ListRow';
import { SearchField } from '../../../components/common/SearchField';
import { TextButton } from '../../../components/common/TextButton';
import { Column, Row } from '../../../components/layout/Flex';
import { DataTable, type TableColumn } from '../../../components/lists/DataTable';
import { usePagingProps } from '../../../components/lists/PagedList';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { NoMatchesState } from '../../../components/states/NoMatchesState';
import { QueryView } from '../../../components/states/QueryView';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useListTeamMembersInfiniteQuery } from '../../../services/teamApi';
import { RoleLabel } from './RoleLabel';
import { useConfirmRoleRemoval } from './useConfirmRoleRemoval';

interface MemberTableProps {
  membership: Membership;
  /** Shown below the last member. */
  footer?: ReactNode;
}

export function MemberTable({ membership, footer }: MemberTableProps): ReactNode {
  const { t } = useTranslation();
  const currentUserId = useCurrentUser()?.id;
  const confirmRemoval = useConfirmRoleRemoval(membership);
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState<Role | null>(null);
  const { organizationId, organizationName, organizationType } = membership;
  const query = useListTeamMembersInfiniteQuery({
    organizationId,
    query: useDebouncedValue(searchText.trim()),
    role: role ?? undefined,
  });
  const pagingProps = usePagingProps(query);

  function renderRemovalButton(member: TeamMember): ReactNode {
    const action = member.userId === currentUserId ? 'leave' : 'remove';
    return (
      <TextButton
        color="danger"
        label={t(`team.${action}.action`)}
        accessibilityLabel={t(`team.${action}.label`, { name: member.name, organizationName })}
        onPress={() => confirmRemoval(member)}
      />
    );
  }

  function renderPhoneRow(member: TeamMember): ReactNode {
    return (
      <ListRow
        leading={<Avatar name={member.name} />}
        title={member.name}
        subtitle={member.email}
        actions={renderRemovalButton(member)}
      >
        <Row>
          <RoleLabel role={member.role} />
        </Row>
      </ListRow>
    );
  }

  const columns: TableColumn<TeamMember>[] = [
    {
      title: t('profile.name'),
      flex: 3,
      renderCell: ({ name }) => (
        <>
          <Avatar name={name} size={32} />
          <AppText weight="bold" style={{ flexShrink: 1 }}>
            {name}
          </AppText>
        </>
      ),
    },
    { title: t('auth.email'), flex: 3, renderCell: member => member.email },
    {
      title: t('team.columns.role'),
      flex: 2,
      renderCell: member => <RoleLabel role={member.role} />,
    },
    { title: '', isEndAligned: true, renderCell: renderRemovalButton },
  ];
  const roleOptions = [null, ...ROLES_BY_ORGANIZATION_TYPE[organizationType]].map(value => ({
    value,
    label: value ? t(`common.roles.${value}`) : t('common.all'),
  }));

  return (
    <>
      {organizationType === 'school' && (
        <Row>
          <Column isExpanded>
            <SearchField
              value={searchText}
              onChange={setSearchText}
              placeholder={t('team.search')}
            />
          </Column>
          <FilterChip
            label={t('team.columns.role')}
            options={roleOptions}
            value={role}
            onChange={setRole}
          />
        </Row>
      )}
      <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
        {() => (
          <DataTable
            {...pagingProps}
            columns={columns}
            getKey={member => member.userId + member.role}
            renderPhoneRow={renderPhoneRow}
            footer={
              <>
                {pagingProps.footer}
                {footer}
              </>
            }
            emptyState={<NoMatchesState />}
          />
        )}
      </QueryView>
    </>
  );
}
