import { hasCarpoolDeparted, type CarpoolListing } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../components/common/StatusLabel';
import { useNow } from '../../hooks/useNow';

export function SeatsLabel({ listing }: { listing: CarpoolListing }): ReactNode {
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
