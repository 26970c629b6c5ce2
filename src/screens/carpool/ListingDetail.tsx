import { buildPath, CARPOOL_PATHS, type CarpoolListingDetail } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { Column, Row } from '../../components/layout/Flex';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { BlocksPlaceholder } from '../../components/states/BlocksPlaceholder';
import { QueryView } from '../../components/states/QueryView';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFocusedPolling } from '../../hooks/useFocusedPolling';
import { useIsWritePending } from '../../hooks/useWrite';
import { useGetCarpoolQuery } from '../../services/carpoolApi';
import { useAppSelector } from '../../store/storeHooks';
import { PostSafetyButton } from '../moderation/PostSafetyButton';
import { ListingBanner } from './ListingBanner';
import { ListingOwnerRow } from './ListingOwnerRow';
import { OwnerPanel } from './OwnerPanel';
import { ReplyPanel } from './ReplyPanel';

interface ListingDetailProps {
  listingId: string;
  /** Called once the user has deleted the listing or blocked its owner. */
  onRemoved?: () => void;
}

/** Scrolls by itself: it fills a screen on a phone and a pane when wide. */
export function ListingDetail({ listingId, onRemoved }: ListingDetailProps): ReactNode {
  const { t } = useTranslation();
  const userId = useCurrentUser()?.id;
  const hasPendingWrite = useIsWritePending(buildPath(CARPOOL_PATHS.listing, { listingId }));
  const isQueueStalled = useAppSelector(
    state => !state.connection.isConnected || state.writeQueue.isRetrying,
  );
  const query = useGetCarpoolQuery(listingId, useFocusedPolling());

  function renderListing(listing: CarpoolListingDetail): ReactNode {
    const { ownerId: authorId, ownerName: authorName, eventId, eventTitle } = listing;
    const isOwner = authorId === userId;
    return (
      <>
        <ListingBanner listing={listing} />
        {listing.isEventCancelled && (
          <Notice tone="danger" message={t('events.notices.cancelled')} />
        )}
        <Card>
          <Row>
            <Column isExpanded>
              <ListingOwnerRow listing={listing} />
            </Column>
            {!isOwner && (
              <PostSafetyButton
                post={{ postType: 'carpool_listing', postId: listingId, authorId, authorName }}
                onBlocked={onRemoved}
              />
            )}
          </Row>
          {listing.note ? <AppText selectable>{listing.note}</AppText> : null}
        </Card>
        {hasPendingWrite && isQueueStalled && (
          <Notice tone="warning" icon="timer-sand" message={t('carpool.waiting')} />
        )}
        {isOwner ? (
          <OwnerPanel listing={listing} onDeleted={onRemoved} />
        ) : (
          <ReplyPanel listing={listing} />
        )}
        {eventId && eventTitle ? (
          <RowGroup>
            <ListRow
              icon="calendar-star-outline"
              title={t('messages.links.event')}
              subtitle={eventTitle}
              to={{ screen: 'EventDetail', params: { eventId } }}
            />
          </RowGroup>
        ) : null}
      </>
    );
  }

  return (
    <ScrollArea onRefresh={query.refetch}>
      <QueryView query={query} placeholder={<BlocksPlaceholder heights={[210, 76, 48]} />}>
        {renderListing}
      </QueryView>
    </ScrollArea>
  );
}
