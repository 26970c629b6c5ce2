import type { Coordinates, FinderResult } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkyTile } from '../../components/artwork/SkyTile';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { StatusLabel } from '../../components/common/StatusLabel';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useFormatters } from '../../hooks/useFormatters';
import { useSearchOrganizationsInfiniteQuery } from '../../services/finderApi';
import { joinDetails } from '../../utils/joinDetails';

const DUPLICATE_RADIUS_KM = 2;
const MAX_LISTING_COUNT = 10;

interface NearbyListingsProps {
  position: Coordinates;
  isClaimOffered?: boolean;
}

/** The listings that a new organization at `position` could duplicate, nearest first. */
export function NearbyListings({
  position,
  isClaimOffered = false,
}: NearbyListingsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const query = useSearchOrganizationsInfiniteQuery({ ...position, radiusKm: DUPLICATE_RADIUS_KM });
  const listings = query.currentData?.pages[0]?.items.slice(0, MAX_LISTING_COUNT) ?? [];

  function renderOwnership({ id, name, isClaimed }: FinderResult): ReactNode {
    if (isClaimed || !isClaimOffered) {
      return (
        <StatusLabel
          label={isClaimed ? t('onboarding.nearby.claimed') : t('onboarding.nearby.unclaimed')}
        />
      );
    }
    return (
      <Button
        isCompact
        variant="tinted"
        label={t('onboarding.nearby.claim')}
        accessibilityLabel={t('onboarding.nearby.claimLabel', { name })}
        to={{ screen: 'ClaimOrganization', params: { organizationId: id } }}
      />
    );
  }

  function renderListing(listing: FinderResult): ReactNode {
    return (
      <ListRow
        key={listing.id}
        leading={<SkyTile organizationId={listing.id} imageId={listing.imageId} width={48} />}
        title={listing.name}
        subtitle={joinDetails(formatDistance(listing.distanceKm), listing.address)}
        actions={renderOwnership(listing)}
      />
    );
  }

  return (
    <QueryView isCompact query={query}>
      {() =>
        listings.length > 0 ? (
          <RowGroup>{listings.map(renderListing)}</RowGroup>
        ) : (
          <EmptyState
            isCompact
            icon="map-search-outline"
            tone="success"
            title={t('onboarding.nearby.empty.title')}
            message={t('onboarding.nearby.empty.message', { distance: DUPLICATE_RADIUS_KM })}
          />
        )
      }
    </QueryView>
  );
}
