import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { useGetStudentLessonSummaryQuery } from '../../../services/assignmentsApi';
import { useOwedFeeRows } from '../fees/family/useOwedFeeRows';
import { NextInterviewRow } from '../interviews/NextInterviewRow';
import { UpcomingAssignmentRow } from '../lessons/student/UpcomingAssignmentRow';
import { useOpenLoanRows } from '../library/family/useOpenLoanRows';
import type { LinkedStudentProps } from './linkedStudentProps';
import { NextLessonsRow } from './NextLessonsRow';

const MAX_ASSIGNMENT_COUNT = 2;

export function UpcomingSection({ organizationId, student }: LinkedStudentProps): ReactNode {
  const { t } = useTranslation();
  const studentKey = { organizationId, studentId: student.id };
  const summary = useGetStudentLessonSummaryQuery(studentKey).currentData;
  const feeRows = useOwedFeeRows(organizationId, student);
  const loanRows = useOpenLoanRows(organizationId, student);
  const isEnrolled = student.status === 'active';

  if (!isEnrolled && feeRows.length === 0 && loanRows.length === 0) {
    return null;
  }
  return (
    <Section title={t(isEnrolled ? 'dashboard.family.upcoming' : 'dashboard.family.unsettled')}>
      <RowGroup>
        {summary?.upcomingAssignments.slice(0, MAX_ASSIGNMENT_COUNT).map(assignment => (
          <UpcomingAssignmentRow key={assignment.id} assignment={assignment} />
        ))}
        {feeRows}
        {isEnrolled && student.role === 'parent' && <NextInterviewRow {...studentKey} />}
        {loanRows}
        {isEnrolled && <NextLessonsRow organizationId={organizationId} student={student} />}
      </RowGroup>
    </Section>
  );
}
