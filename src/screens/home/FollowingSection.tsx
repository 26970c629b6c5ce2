import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { useFollowedOrganizations, useHomeMosque } from '../../hooks/useCurrentUser';
import { MosqueTimesCard } from '../prayerTimes/MosqueTimesCard';

export function FollowingSection(): ReactNode {
  const { t } = useTranslation();
  const homeMosque = useHomeMosque();
  const organizations = useFollowedOrganizations().filter(
    organization => organization !== homeMosque,
  );

  if (organizations.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('prayer.following')}
      action={{ label: t('home.findMosques'), to: { screen: 'Mosques' } }}
    >
      {organizations.map(organization =>
        organization.type === 'mosque' ? (
          <MosqueTimesCard key={organization.id} mosque={organization} />
        ) : (
          <RowGroup key={organization.id}>
            <ListRow
              icon="school"
              tone="success"
              title={organization.name}
              subtitle={organization.address}
              to={{ screen: 'MosqueDetail', params: { organizationId: organization.id } }}
            />
          </RowGroup>
        ),
      )}
    </Section>
  );
}
