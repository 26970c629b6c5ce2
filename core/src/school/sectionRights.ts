/** What one user may do in one section on one date. */
export interface SectionRights {
  /** See its roster and its students' profiles. Every other right implies it. */
  canReadRoster: boolean;
  /** Assignments, behaviour, recognitions and interviews. A substitute does not gain it. */
  canTeach: boolean;
  canTakeDailyAttendance: boolean;
  /** Subjects whose attendance and marks the user may record. */
  recordableSubjectIds: string[];
  /** Subjects whose attendance and marks the user may read. */
  readableSubjectIds: string[];
}

export interface SectionStaffing {
  classTeacherId: string | null;
  subjects: { id: string; teacherId: string | null }[];
}

interface SchoolActor {
  userId: string;
  isAdmin: boolean;
  /** The absent teachers whose delegation to this user covers the date. */
  coveredTeacherIds: string[];
}

export function getSectionRights(
  { userId, isAdmin, coveredTeacherIds }: SchoolActor,
  { classTeacherId, subjects }: SectionStaffing,
): SectionRights {
  const canActAs = (teacherId: string | null): boolean =>
    isAdmin || [userId, ...coveredTeacherIds].some(id => id === teacherId);
  const isClassTeacher = canActAs(classTeacherId);
  const recordableSubjects = subjects.filter(subject => canActAs(subject.teacherId));

  return {
    canReadRoster: isClassTeacher || recordableSubjects.length > 0,
    canTeach:
      isAdmin ||
      classTeacherId === userId ||
      subjects.some(({ teacherId }) => teacherId === userId),
    canTakeDailyAttendance: isClassTeacher,
    recordableSubjectIds: recordableSubjects.map(subject => subject.id),
    readableSubjectIds: (isClassTeacher ? subjects : recordableSubjects).map(subject => subject.id),
  };
}
