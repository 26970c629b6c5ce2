import type { CarpoolListing } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { StatusLabel } from '../../components/common/StatusLabel';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ListingSummary } from './ListingSummary';
import { OfferStatusLabel } from './OfferStatusLabel';

interface ListingCardProps {
  listing: CarpoolListing;
  isHighlighted?: boolean;
  /** Replaces the link to the listing. */
  onPress?: () => void;
}

export function ListingCard({
  listing,
  isHighlighted = false,
  onPress,
}: ListingCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Card
      onPress={onPress}
      to={onPress ? undefined : { screen: 'CarpoolListing', params: { listingId: listing.id } }}
      style={isHighlighted && { borderColor: colors.primary }}
    >
      <ListingSummary listing={listing}>
        {listing.ownOfferStatus !== null && <OfferStatusLabel status={listing.ownOfferStatus} />}
        {listing.pendingOfferCount > 0 && (
          <StatusLabel
            tone="primary"
            label={t('carpool.replies.pendingCount', { count: listing.pendingOfferCount })}
          />
        )}
      </ListingSummary>
    </Card>
  );
}
