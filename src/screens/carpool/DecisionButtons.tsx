import { buildPath, CARPOOL_PATHS, type CarpoolOffer } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/layout/Flex';
import { useIsWritePending, useWrite } from '../../hooks/useWrite';
import { decideOffer } from '../../services/carpoolApi';
import { useConfirmCarpoolAction } from './useConfirmCarpoolAction';

interface DecisionButtonsProps {
  listingId: string;
  offer: CarpoolOffer;
}

export function DecisionButtons({ listingId, offer }: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const confirmAction = useConfirmCarpoolAction();
  const isWaiting = useIsWritePending(
    buildPath(CARPOOL_PATHS.offer, { listingId, offerId: offer.id }),
  );
  const name = offer.authorName;

  async function requestRejection(): Promise<void> {
    if (await confirmAction('reject')) {
      await sendWrite(decideOffer(listingId, offer, 'rejected'), t('carpool.reject.done'));
    }
  }

  return (
    <Row>
      <Button
        isCompact
        isExpanded
        variant="secondary"
        label={
          offer.status === 'pending' ? t('carpool.reject.label') : t('carpool.reject.acceptedLabel')
        }
        isDisabled={isWaiting}
        onPress={requestRejection}
      />
      {offer.status === 'pending' && (
        <Button
          isCompact
          isExpanded
          icon="check"
          label={t('carpool.accept.label')}
          accessibilityLabel={t('carpool.writes.accepted', { name })}
          isDisabled={isWaiting}
          onPress={() =>
            sendWrite(decideOffer(listingId, offer, 'accepted'), t('carpool.accept.done', { name }))
          }
        />
      )}
    </Row>
  );
}
