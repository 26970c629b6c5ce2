import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Column } from '../../../../components/layout/Flex';
import { ScrollArea } from '../../../../components/layout/ScrollArea';
import { SplitView } from '../../../../components/layout/SplitView';
import { usePagingProps } from '../../../../components/lists/PagedList';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { BlocksPlaceholder } from '../../../../components/states/BlocksPlaceholder';
import { EmptyState } from '../../../../components/states/EmptyState';
import { combineQueries, QueryView } from '../../../../components/states/QueryView';
import { useIsWide } from '../../../../hooks/useIsWide';
import {
  useGetStudentLessonSummaryQuery,
  useListStudentAssignmentsInfiniteQuery,
} from '../../../../services/assignmentsApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';
import { LessonStatistics } from './LessonStatistics';
import { PastAssignmentRow } from './PastAssignmentRow';
import { QuranProgressCard } from './QuranProgressCard';
import { UpcomingAssignments } from './UpcomingAssignments';

/** A student's progress, upcoming assignments and results. It scrolls by itself. */
export function StudentAssignmentsView(studentKey: StudentKey): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const historyQuery = useListStudentAssignmentsInfiniteQuery(studentKey);
  const query = combineQueries(useGetStudentLessonSummaryQuery(studentKey), historyQuery);
  const pagingProps = usePagingProps(historyQuery);

  const overview = (
    <>
      <QuranProgressCard {...studentKey} />
      <LessonStatistics {...studentKey} />
      <UpcomingAssignments {...studentKey} />
    </>
  );
  const history = (
    <VirtualList
      {...pagingProps}
      onRefresh={query.refetch}
      getKey={assignment => assignment.id}
      renderItem={assignment => <PastAssignmentRow assignment={assignment} />}
      header={
        <Column>
          {!isWide && overview}
          <AppText role="heading" aria-level={2} variant="heading">
            {t('lessons.history.title')}
          </AppText>
        </Column>
      }
      emptyState={
        <EmptyState
          isCompact
          icon="book-check-outline"
          title={t('lessons.history.emptyTitle')}
          message={t('lessons.history.emptyMessage')}
        />
      }
    />
  );

  return (
    <QueryView
      query={query}
      placeholder={
        <BlocksPlaceholder heights={[160, 70, 180]} wideColumns={[[160, 70, 180], [434]]} />
      }
    >
      {() =>
        isWide ? <SplitView list={<ScrollArea>{overview}</ScrollArea>} detail={history} /> : history
      }
    </QueryView>
  );
}
