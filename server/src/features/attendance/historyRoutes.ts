import {
  ATTENDANCE_PATHS,
  dateRangeSchema,
  registerDateSchema,
  sectionAttendanceQuerySchema,
  sectionParamsSchema,
  STUDENT_ATTENDANCE_ROLES,
  type StudentAttendance,
} from '@riwaq/core';
import type { Router } from 'express';
import type { ServerContext } from '../../serverContext';
import { requireReadableStudent } from '../school/requireReadableStudent';
import { requireSchoolStaff } from '../school/schoolAuthorization';
import { listAttendanceBySection } from './historyQueries';
import { listReadableRegisters, listReadableStudentRecords } from './historyService';
import { requireRegisterRight } from './requireRegisterRight';

export function registerHistoryRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(ATTENDANCE_PATHS.registers, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const { date } = registerDateSchema.parse(request.params);
    response.json(await listReadableRegisters(pool, access, date));
  });

  router.get(ATTENDANCE_PATHS.sectionAttendance, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const { sectionId } = sectionParamsSchema.parse(request.params);
    const query = sectionAttendanceQuerySchema.parse(request.query);
    await requireRegisterRight(pool, access, 'read', { sectionId, subjectId: query.subjectId });
    response.json(await listAttendanceBySection(pool, sectionId, query));
  });

  router.get(ATTENDANCE_PATHS.studentAttendance, async (request, response) => {
    const { access, student } = await requireReadableStudent(
      context,
      request,
      STUDENT_ATTENDANCE_ROLES,
    );
    const range = dateRangeSchema.parse(request.query);
    const records = await listReadableStudentRecords(pool, access, student, range);
    response.json({ studentName: student.name, records } satisfies StudentAttendance);
  });
}
