import type { CarpoolOffer } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { StatusLabel } from '../../components/common/StatusLabel';
import { Column, Row } from '../../components/layout/Flex';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { PostSafetyButton } from '../moderation/PostSafetyButton';
import { ContactRows } from './ContactRows';
import { OfferStatusLabel } from './OfferStatusLabel';

interface OfferCardProps {
  offer: CarpoolOffer;
  /** The buttons that the viewer has. */
  children: ReactNode;
}

export function OfferCard({ offer, children }: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const { id: postId, authorId, authorName } = offer;
  const isAuthor = useCurrentUser()?.id === authorId;

  return (
    <Card accessibilityLabel={authorName}>
      <Row>
        <Avatar name={authorName} />
        <Column isExpanded gap={0}>
          <AppText weight="bold">{authorName}</AppText>
          <AppText variant="caption" color="secondary">
            {formatElapsedTime(offer.createdAt)}
          </AppText>
        </Column>
        {!isAuthor && (
          <PostSafetyButton post={{ postType: 'carpool_offer', postId, authorId, authorName }} />
        )}
      </Row>
      {offer.note ? <AppText selectable>{offer.note}</AppText> : null}
      <Row isWrapping>
        <StatusLabel
          icon="seat-passenger"
          label={t('carpool.seatCount', { count: offer.seatCount })}
        />
        <OfferStatusLabel status={offer.status} />
      </Row>
      {!isAuthor && offer.contact && <ContactRows contact={offer.contact} />}
      {children}
    </Card>
  );
}
