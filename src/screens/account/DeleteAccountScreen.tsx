import type { AccountDeletionPreview } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { Grid } from '../../components/layout/Grid';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { QueryView } from '../../components/states/QueryView';
import { ORGANIZATION_ICONS } from '../../constants/icons';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { exportAccountData, useGetAccountDeletionPreviewQuery } from '../../services/accountApi';
import { useAppDispatch } from '../../store/storeHooks';
import { DeletionForm } from './DeletionForm';
import { ExplanationRow } from './ExplanationRow';

function ConsequencesSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Section title={t('account.deletion.consequences')}>
      <RowGroup>
        <ExplanationRow
          icon="trash-can-outline"
          tone="danger"
          title={t('account.deletion.deleted.title')}
          text={t('account.deletion.deleted.text')}
        />
        <ExplanationRow
          icon="archive-outline"
          tone="info"
          title={t('account.deletion.kept.title')}
          text={t('account.deletion.kept.text')}
        />
      </RowGroup>
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t('account.deletion.exportFirst')}
        onPress={() => dispatch(exportAccountData())}
      />
    </Section>
  );
}

function SoleAdminSection({
  organizations,
}: {
  organizations: AccountDeletionPreview['soleAdminOrganizations'];
}): ReactNode {
  const { t } = useTranslation();
  const hasPendingRegistration = useCurrentUser()?.memberships.some(
    ({ organizationId, listingStatus }) =>
      listingStatus === 'pending' && organizations.some(({ id }) => id === organizationId),
  );
  return (
    <Section title={t('account.deletion.soleAdmin.title')}>
      <Notice tone="warning" message={t('account.deletion.soleAdmin.message')} />
      <RowGroup>
        {organizations.map(({ id, name, type }) => (
          <ListRow
            key={id}
            icon={ORGANIZATION_ICONS[type]}
            title={name}
            subtitle={t('account.deletion.soleAdmin.action')}
            to={{ screen: 'Team', params: { organizationId: id } }}
          />
        ))}
      </RowGroup>
      {hasPendingRegistration && (
        <Button
          variant="secondary"
          label={t('account.deletion.soleAdmin.withdraw')}
          to={{ screen: 'Roles' }}
        />
      )}
    </Section>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useGetAccountDeletionPreviewQuery();
  return (
    <Screen title={t('account.deletion.title')} subtitle={user?.email} onRefresh={query.refetch}>
      <Grid wideColumnCount={2} gap={16}>
        <ConsequencesSection />
        <QueryView isCompact query={query}>
          {({ soleAdminOrganizations, hasRenewingSubscription }) =>
            soleAdminOrganizations.length > 0 ? (
              <SoleAdminSection organizations={soleAdminOrganizations} />
            ) : (
              <DeletionForm hasRenewingSubscription={hasRenewingSubscription} />
            )
          }
        </QueryView>
      </Grid>
    </Screen>
  );
}
