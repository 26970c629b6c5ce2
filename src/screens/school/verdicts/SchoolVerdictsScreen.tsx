import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { PagedList } from '../../../components/lists/PagedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useListApprovedVerdictsInfiniteQuery } from '../../../services/verdictsApi';
import { VerdictCard } from './VerdictCard';

export function SchoolVerdictsScreen({ route }: RouteScreenProps<'SchoolVerdicts'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isNarrow title={t('verdicts.public.title')} isScrollable={false}>
      <PagedList
        query={useListApprovedVerdictsInfiniteQuery(route.params.organizationId)}
        appearance="cards"
        placeholder={<LoadingPlaceholder shape="cards" />}
        getKey={verdict => verdict.studentId}
        renderItem={verdict => <VerdictCard verdict={verdict} />}
        emptyState={
          <EmptyState
            icon="comment-quote-outline"
            title={t('verdicts.queue.empty.approved')}
            message={t('verdicts.public.empty')}
          />
        }
      />
    </Screen>
  );
}
