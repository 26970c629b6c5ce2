import { hasCarpoolDeparted, type CarpoolListing } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Divider } from '../../components/common/Divider';
import { Notice } from '../../components/common/Notice';
import { StatusLabel } from '../../components/common/StatusLabel';
import { Column, Row } from '../../components/layout/Flex';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { ListingRoute } from './ListingRoute';

function SeatsLabel({ listing }: { listing: CarpoolListing }): ReactNode {
  const { t } = useTranslation();
  const status = hasCarpoolDeparted(listing, useNow()) ? 'departed' : listing.status;
  if (status !== 'open') {
    return <StatusLabel label={t(`carpool.statuses.${status}`)} />;
  }
  const isOffer = listing.direction === 'offer';
  return (
    <StatusLabel
      tone={isOffer ? 'success' : 'warning'}
      icon={isOffer ? 'car-outline' : 'seat-passenger'}
      label={t(`carpool.${listing.direction}.remainingSeats`, {
        count: listing.remainingSeatCount,
      })}
    />
  );
}

interface ListingSummaryProps {
  listing: CarpoolListing;
  /** Shown beside the owner's name. */
  children: ReactNode;
}

/** The content of a Card. */
export function ListingSummary({ listing, children }: ListingSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const isOwner = useCurrentUser()?.id === listing.ownerId;

  return (
    <>
      <Row isWrapping justify="space-between">
        <AppText variant="heading">{formatInstant(listing.departsAt, listing.timeZone)}</AppText>
        <SeatsLabel listing={listing} />
      </Row>
      <ListingRoute listing={listing} />
      {listing.isEventCancelled && <Notice tone="danger" message={t('events.notices.cancelled')} />}
      <Divider />
      <Row>
        <Avatar name={listing.ownerName} size={36} />
        <Column isExpanded gap={0}>
          <AppText variant="caption" weight="bold">
            {isOwner ? t('carpool.you') : listing.ownerName}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t(`carpool.${listing.direction}.ownerRole`)}
          </AppText>
        </Column>
        {children}
      </Row>
    </>
  );
}
