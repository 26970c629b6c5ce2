import {
  ACTIVITY_KINDS,
  STUDENT_ATTENDANCE_ROLES,
  type ActivityCursor,
  type ActivityEntry,
  type ActivityKind,
} from '@riwaq/core';
import type { Pool } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import type { AccessibleStudent } from '../school/schoolAuthorization';
import { listStudentActivity } from './activityQueries';
import { getTeacherScope } from './teacherScope';

/** A student gets no attendance, and a teacher only the registers and marks that they may read. */
export async function listReadableActivity(
  pool: Pool,
  access: OrganizationAccess,
  { id, grantingRoles }: AccessibleStudent,
  { kind, cursor }: { kind?: ActivityKind; cursor?: ActivityCursor },
): Promise<ActivityEntry[]> {
  const canReadAttendance = grantingRoles.some(role => STUDENT_ATTENDANCE_ROLES.includes(role));
  const isOnlyTeacher = grantingRoles.every(role => role === 'teacher');
  const requestedKinds = kind ? [kind] : ACTIVITY_KINDS;
  return listStudentActivity(pool, id, {
    kinds: requestedKinds.filter(
      requestedKind => requestedKind !== 'attendance' || canReadAttendance,
    ),
    scope: isOnlyTeacher ? await getTeacherScope(pool, access) : undefined,
    cursor,
  });
}
