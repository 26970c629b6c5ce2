import type { CarpoolListing } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Row } from '../../components/layout/Flex';
import { TextBlock } from '../../components/layout/TextBlock';
import { useCurrentUser } from '../../hooks/useCurrentUser';

interface ListingOwnerRowProps {
  listing: CarpoolListing;
  /** Shown beside the owner's name. */
  children?: ReactNode;
}

export function ListingOwnerRow({ listing, children }: ListingOwnerRowProps): ReactNode {
  const { t } = useTranslation();
  const isOwner = useCurrentUser()?.id === listing.ownerId;
  return (
    <Row>
      <Avatar name={listing.ownerName} size={36} />
      <TextBlock trailing={children}>
        <AppText variant="caption" weight="bold">
          {isOwner ? t('carpool.you') : listing.ownerName}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t(`carpool.${listing.direction}.ownerRole`)}
        </AppText>
      </TextBlock>
    </Row>
  );
}
