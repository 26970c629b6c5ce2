import type { OrganizationSummary } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkyTile } from '../../components/artwork/SkyTile';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { ListRow } from '../../components/common/ListRow';
import { StatusLabel } from '../../components/common/StatusLabel';
import { TextButton } from '../../components/common/TextButton';
import { Row } from '../../components/layout/Flex';
import { Grid } from '../../components/layout/Grid';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../components/states/LoadingPlaceholder';
import { QueryView } from '../../components/states/QueryView';
import { useCurrentUser, useFollowedOrganizations } from '../../hooks/useCurrentUser';
import { useSnackbar } from '../../hooks/useOverlays';
import { useWrite } from '../../hooks/useWrite';
import {
  followOrganization,
  setHomeMosque,
  unfollowOrganization,
  useGetFollowedOrganizationsQuery,
} from '../../services/currentUserApi';
import { joinDetails } from '../../utils/joinDetails';

function FollowedCard({ organization }: { organization: OrganizationSummary }): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const showSnackbar = useSnackbar();
  const { id, name, type, address } = organization;
  const isHome = useCurrentUser()?.homeMosqueId === id;

  async function unfollowWithUndo(): Promise<void> {
    await sendWrite(unfollowOrganization(organization));
    const undoWrite = isHome ? setHomeMosque(organization) : followOrganization(organization);
    showSnackbar({
      message: t('account.following.unfollowed', { name }),
      action: { label: t('common.undo'), onPress: () => sendWrite(undoWrite) },
    });
  }

  return (
    <Card accessibilityLabel={name} padding={0} gap={0}>
      <ListRow
        leading={<SkyTile organizationId={id} width={48} />}
        title={name}
        subtitle={joinDetails(t(`common.organizationTypes.${type}`), address)}
        to={{ screen: 'MosqueDetail', params: { organizationId: id } }}
      />
      <Divider />
      <Row style={{ paddingHorizontal: 14 }}>
        <Row isExpanded>
          {isHome && <StatusLabel tone="primary" icon="home" label={t('prayer.homeMosque')} />}
          {!isHome && type === 'mosque' && (
            <TextButton
              label={t('account.following.setHome')}
              onPress={() => sendWrite(setHomeMosque(organization), t('common.saved'))}
            />
          )}
        </Row>
        <TextButton
          color="secondary"
          label={t('account.following.unfollow')}
          onPress={unfollowWithUndo}
        />
      </Row>
    </Card>
  );
}

export function FollowingScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetFollowedOrganizationsQuery();
  const organizations = useFollowedOrganizations();
  const findAction = {
    icon: 'magnify',
    label: t('account.following.find'),
    to: { screen: 'Mosques' },
  } as const;

  return (
    <Screen title={t('account.following.title')} actions={[findAction]} onRefresh={query.refetch}>
      <QueryView
        query={query}
        placeholder={<LoadingPlaceholder shape="cards" wideColumnCount={2} />}
      >
        {() =>
          organizations.length > 0 ? (
            <Grid wideColumnCount={2}>
              {organizations.map(organization => (
                <FollowedCard key={organization.id} organization={organization} />
              ))}
            </Grid>
          ) : (
            <EmptyState
              icon="mosque-outline"
              title={t('account.following.empty.title')}
              message={t('account.following.empty.message')}
              action={findAction}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
