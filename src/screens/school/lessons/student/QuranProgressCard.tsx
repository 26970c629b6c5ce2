import type { ReactNode } from 'react';
import { BlocksPlaceholder } from '../../../../components/states/BlocksPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useGetStudentLessonSummaryQuery } from '../../../../services/assignmentsApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';
import { JuzChart } from './JuzChart';

/** The 30-juz chart of one student. Loads its own data. */
export function QuranProgressCard(studentKey: StudentKey): ReactNode {
  const query = useGetStudentLessonSummaryQuery(studentKey);

  return (
    <QueryView isCompact query={query} placeholder={<BlocksPlaceholder heights={[160]} />}>
      {({ juzProgress }) => <JuzChart juzProgress={juzProgress} />}
    </QueryView>
  );
}
