import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/lists/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../components/states/LoadingPlaceholder';
import { useFocusedPolling } from '../../hooks/useFocusedPolling';
import { useListReportedPostsInfiniteQuery } from '../../services/moderationApi';
import { ReportedPostCard } from './ReportedPostCard';

export function ReportedPostQueue(): ReactNode {
  const { t } = useTranslation();
  const query = useListReportedPostsInfiniteQuery(undefined, useFocusedPolling());
  return (
    <PagedList
      query={query}
      appearance="cards"
      placeholder={<LoadingPlaceholder shape="cards" />}
      getKey={post => `${post.postType}/${post.postId}`}
      renderItem={post => <ReportedPostCard post={post} />}
      emptyState={
        <EmptyState
          icon="shield-check-outline"
          tone="success"
          title={t('moderation.queue.emptyTitle')}
          message={t('moderation.queue.emptyMessage')}
        />
      }
    />
  );
}
