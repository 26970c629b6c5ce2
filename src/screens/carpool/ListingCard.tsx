import type { CarpoolListing } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Notice } from '../../components/common/Notice';
import { StatusLabel } from '../../components/common/StatusLabel';
import { Row } from '../../components/layout/Flex';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useInstantText } from '../../hooks/useInstantText';
import { ListingOwnerRow } from './ListingOwnerRow';
import { ListingRoute } from './ListingRoute';
import { OfferStatusLabel } from './OfferStatusLabel';
import { SeatsLabel } from './SeatsLabel';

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
  const departureText = useInstantText(listing.departsAt, listing.timeZone);
  return (
    <Card
      onPress={onPress}
      to={onPress ? undefined : { screen: 'CarpoolListing', params: { listingId: listing.id } }}
      style={isHighlighted && { borderColor: colors.primary }}
    >
      <Row isWrapping justify="space-between">
        <AppText variant="heading">{departureText}</AppText>
        <SeatsLabel listing={listing} />
      </Row>
      <ListingRoute listing={listing} />
      {listing.isEventCancelled && <Notice tone="danger" message={t('events.notices.cancelled')} />}
      <Divider />
      <ListingOwnerRow listing={listing}>
        {listing.ownOfferStatus !== null && <OfferStatusLabel status={listing.ownOfferStatus} />}
        {listing.pendingOfferCount > 0 && (
          <StatusLabel
            tone="primary"
            label={t('carpool.replies.pendingCount', { count: listing.pendingOfferCount })}
          />
        )}
      </ListingOwnerRow>
    </Card>
  );
}
