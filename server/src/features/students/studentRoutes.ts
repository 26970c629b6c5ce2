import {
  reenrolmentSchema,
  rejectFutureBirthDate,
  SCHOOL_STAFF_ROLES,
  STUDENT_PATHS,
  studentDepartureSchema,
  studentMigrationSchema,
  studentParamsSchema,
  studentSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import type { ServerContext } from '../../serverContext';
import { runWithBilling } from '../fees/billingService';
import { requireReadableStudent } from '../school/requireReadableStudent';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import { requireSchoolAdmin } from '../school/schoolAuthorization';
import {
  deleteStudentWithoutRecords,
  migrateStudents,
  recordDepartures,
  reenrolStudent,
  saveStudent,
} from './enrolmentService';
import { getStudentProfile } from './studentQueries';

export function registerStudentRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get(STUDENT_PATHS.student, async (request, response) => {
    const { student } = await requireReadableStudent(context, request, SCHOOL_STAFF_ROLES);
    response.json(await getStudentProfile(pool, student.id));
  });

  router.put(STUDENT_PATHS.student, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { studentId } = studentParamsSchema.parse(request.params);
    const input = rejectFutureBirthDate(studentSchema, access.today).parse(request.body);
    await runWithBilling(pool, { ...access, studentIds: [studentId] }, client =>
      saveStudent(client, access.organizationId, studentId, input),
    );
    response.sendStatus(204);
  });

  router.delete(STUDENT_PATHS.student, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { studentId } = studentParamsSchema.parse(request.params);
    await runWithSchoolLock(pool, access, client =>
      deleteStudentWithoutRecords(client, access.organizationId, studentId),
    );
    response.sendStatus(204);
  });

  router.put(STUDENT_PATHS.reenrolment, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { studentId } = studentParamsSchema.parse(request.params);
    const { sectionId } = reenrolmentSchema.parse(request.body);
    await runWithBilling(pool, { ...access, studentIds: [studentId] }, client =>
      reenrolStudent(client, access, studentId, sectionId),
    );
    response.sendStatus(204);
  });

  router.put(STUDENT_PATHS.migration, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const input = studentMigrationSchema.parse(request.body);
    await runWithBilling(pool, { ...access, studentIds: input.studentIds }, client =>
      migrateStudents(client, access, input),
    );
    response.sendStatus(204);
  });

  router.put(STUDENT_PATHS.departure, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const input = studentDepartureSchema.parse(request.body);
    await runWithBilling(pool, { ...access, studentIds: input.studentIds }, client =>
      recordDepartures(client, access, input, clock.getNow()),
    );
    response.sendStatus(204);
  });
}
