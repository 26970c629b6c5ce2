import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { useCurrentUser, useHomeMosque } from '../../hooks/useCurrentUser';

/** Links to the home mosque and to each school in which the user has a role. */
export function OwnOrganizationsSection(): ReactNode {
  const { t } = useTranslation();
  const homeMosque = useHomeMosque();
  const schoolMemberships = useCurrentUser()?.memberships.filter(
    membership => membership.organizationType === 'school',
  );
  const schoolNamesById = new Map(
    schoolMemberships?.map(membership => [membership.organizationId, membership.organizationName]),
  );

  if (!homeMosque && schoolNamesById.size === 0) {
    return null;
  }
  return (
    <Section title={t('home.own.title')}>
      <RowGroup>
        {homeMosque && (
          <ListRow
            icon="mosque"
            title={homeMosque.name}
            subtitle={t('home.own.mosque')}
            to={{ screen: 'MosqueDetail', params: { organizationId: homeMosque.id } }}
          />
        )}
        {[...schoolNamesById].map(([organizationId, name]) => (
          <ListRow
            key={organizationId}
            icon="school"
            tone="success"
            title={name}
            subtitle={t('home.own.school')}
            to={{ screen: 'MosqueDetail', params: { organizationId } }}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
