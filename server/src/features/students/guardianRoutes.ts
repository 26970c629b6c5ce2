import {
  guardianParamsSchema,
  guardianSchema,
  guardianSearchSchema,
  STUDENT_PATHS,
} from '@riwaq/core';
import type { Router } from 'express';
import type { ServerContext } from '../../serverContext';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import { requireSchoolAdmin, requireStudentAccess } from '../school/schoolAuthorization';
import {
  deleteGuardianAssignment,
  deleteUnassignedGuardians,
  searchGuardians,
  upsertGuardianAssignments,
  upsertGuardians,
} from './guardianQueries';

export function registerGuardianRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(STUDENT_PATHS.guardians, async (request, response) => {
    const { organizationId } = await requireSchoolAdmin(context, request);
    const { query } = guardianSearchSchema.parse(request.query);
    response.json(await searchGuardians(pool, organizationId, query));
  });

  router.put(STUDENT_PATHS.guardian, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { studentId, guardianId } = guardianParamsSchema.parse(request.params);
    const { relation, ...contact } = guardianSchema.parse(request.body);
    await requireStudentAccess(pool, access, ['school_admin'], studentId);
    await runWithSchoolLock(pool, access, async client => {
      await upsertGuardians(client, access.organizationId, [{ ...contact, id: guardianId }]);
      await upsertGuardianAssignments(client, access.organizationId, [
        { studentId, guardianId, relation },
      ]);
    });
    response.sendStatus(204);
  });

  router.delete(STUDENT_PATHS.guardian, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { studentId, guardianId } = guardianParamsSchema.parse(request.params);
    await runWithSchoolLock(pool, access, async client => {
      await deleteGuardianAssignment(client, access.organizationId, studentId, guardianId);
      await deleteUnassignedGuardians(client, access.organizationId);
    });
    response.sendStatus(204);
  });
}
