import {
  buildPath,
  CARPOOL_PATHS,
  hasCarpoolDeparted,
  isCarpoolOfferActive,
  type CarpoolListingDetail,
  type CarpoolOffer,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/layout/Flex';
import { Section } from '../../components/layout/Section';
import { useNow } from '../../hooks/useNow';
import { useIsWritePending, useWrite } from '../../hooks/useWrite';
import { decideOffer } from '../../services/carpoolApi';
import { ContactRows } from './ContactRows';
import { OfferCard } from './OfferCard';
import { OfferSheet } from './OfferSheet';
import { useConfirmCarpoolAction } from './useConfirmCarpoolAction';

/** What a user other than the owner sees: their reply, or the button to send one. */
export function ReplyPanel({ listing }: { listing: CarpoolListingDetail }): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const confirmAction = useConfirmCarpoolAction();
  const isWaiting = useIsWritePending(buildPath(CARPOOL_PATHS.listing, { listingId: listing.id }));
  const status = hasCarpoolDeparted(listing, useNow()) ? 'departed' : listing.status;
  const [isReplying, setIsReplying] = useState(false);
  const [ownOffer] = listing.offers;

  async function requestWithdrawal(offer: CarpoolOffer): Promise<void> {
    if (await confirmAction('withdraw')) {
      await sendWrite(decideOffer(listing.id, offer, 'withdrawn'), t('carpool.withdraw.done'));
    }
  }

  return (
    <>
      {listing.ownerContact && (
        <Section title={t('carpool.contact', { name: listing.ownerName })}>
          <ContactRows contact={listing.ownerContact} />
        </Section>
      )}
      {ownOffer && (
        <Section title={t('carpool.replies.own')}>
          <OfferCard offer={ownOffer}>
            {status !== 'departed' && isCarpoolOfferActive(ownOffer) && (
              <Row>
                {ownOffer.status === 'pending' && (
                  <Button
                    isCompact
                    isExpanded
                    variant="secondary"
                    label={t('common.edit')}
                    isDisabled={isWaiting}
                    onPress={() => setIsReplying(true)}
                  />
                )}
                <Button
                  isCompact
                  isExpanded
                  variant="danger"
                  label={t('carpool.replies.withdraw')}
                  isDisabled={isWaiting}
                  onPress={() => requestWithdrawal(ownOffer)}
                />
              </Row>
            )}
          </OfferCard>
        </Section>
      )}
      {!ownOffer && status === 'open' && (
        <Button
          icon="send-outline"
          label={t(`carpool.${listing.direction}.reply`)}
          isDisabled={isWaiting}
          onPress={() => setIsReplying(true)}
        />
      )}
      {!ownOffer && (
        <Notice tone="neutral" icon="lock-outline" message={t(`carpool.notices.${status}`)} />
      )}
      {isReplying && (
        <OfferSheet listing={listing} offer={ownOffer} onClose={() => setIsReplying(false)} />
      )}
    </>
  );
}
