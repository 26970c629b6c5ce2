import type { ReactNode } from 'react';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useGetStudentLessonSummaryQuery } from '../../../../services/assignmentsApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';
import { JuzChart } from './JuzChart';

/** The 30-juz chart of one student. Loads its own data. */
export function QuranProgressCard(studentKey: StudentKey): ReactNode {
  const query = useGetStudentLessonSummaryQuery(studentKey);
  const placeholder = (
    <LoadingPlaceholder>
      <PlaceholderBlock height={160} />
    </LoadingPlaceholder>
  );
  return (
    <QueryView isCompact query={query} placeholder={placeholder}>
      {({ juzProgress }) => <JuzChart juzProgress={juzProgress} />}
    </QueryView>
  );
}
