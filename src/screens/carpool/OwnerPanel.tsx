import { hasCarpoolDeparted, isCarpoolOfferActive, type CarpoolListingDetail } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/layout/Flex';
import { Section } from '../../components/layout/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { useNow } from '../../hooks/useNow';
import { useWrite } from '../../hooks/useWrite';
import { deleteListing, setListingClosure } from '../../services/carpoolApi';
import { DecisionButtons } from './DecisionButtons';
import { ListingSheet } from './ListingSheet';
import { OfferCard } from './OfferCard';
import { useConfirmCarpoolAction } from './useConfirmCarpoolAction';

interface OwnerPanelProps {
  listing: CarpoolListingDetail;
  onDeleted?: () => void;
}

export function OwnerPanel({ listing, onDeleted }: OwnerPanelProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const confirmAction = useConfirmCarpoolAction();
  const hasDeparted = hasCarpoolDeparted(listing, useNow());
  const [isEditing, setIsEditing] = useState(false);
  const isClosed = listing.status === 'closed';

  async function toggleClosure(): Promise<void> {
    if (isClosed) {
      await sendWrite(setListingClosure(listing, false), t('carpool.reopen.done'));
    } else if (await confirmAction('close')) {
      await sendWrite(setListingClosure(listing, true), t('carpool.close.done'));
    }
  }

  async function requestDeletion(): Promise<void> {
    if (await confirmAction('delete')) {
      await sendWrite(deleteListing(listing), t('carpool.delete.done'));
      onDeleted?.();
    }
  }

  return (
    <>
      <Row>
        <Button
          isCompact
          isExpanded
          variant="secondary"
          icon="pencil-outline"
          label={t('common.edit')}
          isDisabled={hasDeparted || listing.isEventCancelled}
          onPress={() => setIsEditing(true)}
        />
        <Button
          isCompact
          isExpanded
          variant="secondary"
          icon={isClosed ? 'lock-open-outline' : 'lock-outline'}
          label={isClosed ? t('carpool.reopen.label') : t('carpool.close.label')}
          isDisabled={hasDeparted}
          onPress={toggleClosure}
        />
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('carpool.delete.label')}
          onPress={requestDeletion}
        />
      </Row>
      <Section title={t('carpool.replies.title')}>
        {listing.offers.map(offer => (
          <OfferCard key={offer.id} offer={offer}>
            {!hasDeparted && isCarpoolOfferActive(offer) && (
              <DecisionButtons listingId={listing.id} offer={offer} />
            )}
          </OfferCard>
        ))}
        {listing.offers.length === 0 && (
          <EmptyState
            isCompact
            icon="message-reply-text-outline"
            title={t('carpool.replies.emptyTitle')}
            message={t('carpool.replies.emptyMessage')}
          />
        )}
      </Section>
      {isEditing && <ListingSheet listing={listing} onClose={() => setIsEditing(false)} />}
    </>
  );
}
