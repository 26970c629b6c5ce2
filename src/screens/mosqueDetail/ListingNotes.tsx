import type { OrganizationDetail } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { TextButton } from '../../components/common/TextButton';

const OPEN_STREET_MAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** Who maintains the listing, and where its data came from. */
export function ListingNotes({ organization }: { organization: OrganizationDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {organization.listingStatus !== 'listed' && (
        <Notice icon="eye-off-outline" message={t('finder.detail.notPublic')} />
      )}
      {!organization.isClaimed && (
        <RowGroup>
          <ListRow
            icon="check-decagram-outline"
            title={t('finder.detail.claim.title')}
            subtitle={t('finder.detail.claim.message')}
            to={{ screen: 'ClaimOrganization', params: { organizationId: organization.id } }}
          />
        </RowGroup>
      )}
      {organization.openStreetMapId !== null && (
        <TextButton
          color="secondary"
          label={t('finder.attribution')}
          onPress={() => Linking.openURL(OPEN_STREET_MAP_COPYRIGHT_URL)}
        />
      )}
    </>
  );
}
