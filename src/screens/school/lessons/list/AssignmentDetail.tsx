import { summarizeMarkingSheet, type AssignmentKey } from '@riwaq/core';
import type { ReactNode } from 'react';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { QueryView } from '../../../../components/states/QueryView';
import { NoAssignedStudentsState } from '../NoAssignedStudentsState';
import { ResultRow } from '../ResultRow';
import { useMarkingSheet } from '../useMarkingSheet';
import { AssignmentOverviewCard, type AssignmentChangeHandlers } from './AssignmentOverviewCard';

/** An assignment and each student's result. */
export function AssignmentDetail({
  assignmentKey,
  ...handlers
}: AssignmentChangeHandlers & { assignmentKey: AssignmentKey }): ReactNode {
  const query = useMarkingSheet(assignmentKey);
  return (
    <QueryView query={query}>
      {sheet => (
        <VirtualList
          items={sheet.students}
          getKey={student => student.id}
          onRefresh={query.refetch}
          header={
            <AssignmentOverviewCard {...handlers} assignment={summarizeMarkingSheet(sheet)} />
          }
          emptyState={<NoAssignedStudentsState />}
          renderItem={student => (
            <ResultRow
              sheet={sheet}
              student={student}
              to={{ screen: 'Marking', params: { ...assignmentKey, studentId: student.id } }}
            />
          )}
        />
      )}
    </QueryView>
  );
}
