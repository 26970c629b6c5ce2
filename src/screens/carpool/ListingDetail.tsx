import { useIsFocused } from '@react-navigation/native';
import { buildPath, CARPOOL_PATHS, type CarpoolListingDetail } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { LoadingPlaceholder } from '../../components/states/LoadingPlaceholder';
import { QueryView } from '../../components/states/QueryView';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsWritePending } from '../../hooks/useWrite';
import { useGetCarpoolQuery } from '../../services/carpoolApi';
import { useAppSelector } from '../../store/storeHooks';
import { PostSafetyButton } from '../moderation/PostSafetyButton';
import { ListingSummary } from './ListingSummary';
import { OwnerPanel } from './OwnerPanel';
import { ReplyPanel } from './ReplyPanel';

const POLLING_INTERVAL_MS = 30_000;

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
  const query = useGetCarpoolQuery(listingId, {
    refetchOnMountOrArgChange: true,
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
  });

  function renderListing(listing: CarpoolListingDetail): ReactNode {
    const { ownerId: authorId, ownerName: authorName } = listing;
    const isOwner = authorId === userId;
    return (
      <>
        <Card>
          <ListingSummary listing={listing}>
            {!isOwner && (
              <PostSafetyButton
                post={{ postType: 'carpool_listing', postId: listingId, authorId, authorName }}
                onBlocked={onRemoved}
              />
            )}
          </ListingSummary>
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
      </>
    );
  }

  return (
    <ScrollArea onRefresh={query.refetch}>
      <QueryView query={query} placeholder={<LoadingPlaceholder shape="cards" count={2} />}>
        {renderListing}
      </QueryView>
    </ScrollArea>
  );
}
