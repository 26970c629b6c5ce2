import type { LinkedStudent } from '@riwaq/core';
import type { QueryState } from '../../../components/states/QueryView';
import { useGetLinkedStudentsQuery } from '../../../services/studentsApi';
import { childSelected } from '../../../store/familySlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';
import { useMembership } from '../../../hooks/useCurrentUser';

interface ChildSelection {
  query: QueryState<LinkedStudent[]>;
  students: LinkedStudent[];
  /** Undefined while loading, and when no student is linked. */
  student: LinkedStudent | undefined;
  selectStudent: (studentId: string) => void;
}

/** A parent's chosen child, shared across screens, or a student's own record. */
export function useSelectedChild(organizationId: string): ChildSelection {
  const dispatch = useAppDispatch();
  const { role } = useMembership(organizationId);
  const query = useGetLinkedStudentsQuery(organizationId);
  const selectedStudentId = useAppSelector(state => state.family.selectedStudentId);
  const linkedStudents = query.currentData ?? [];
  const studentsOfRole = linkedStudents.filter(student => student.role === role);
  // A link from a message can open a family screen while the teacher role is the active one.
  const students = studentsOfRole.length > 0 ? studentsOfRole : linkedStudents;

  return {
    query,
    students,
    student: students.find(({ id }) => id === selectedStudentId) ?? students[0],
    selectStudent: studentId => void dispatch(childSelected(studentId)),
  };
}
