import {
  FAMILY_ROLES,
  normalizeSearchText,
  sectionParamsSchema,
  STUDENT_PATHS,
  studentCursorSchema,
  studentListQuerySchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireRole } from '../../http/authorization';
import { createPage, decodeCursor } from '../../http/pagination';
import type { ServerContext } from '../../serverContext';
import {
  isSchoolAdmin,
  listPermittedSectionIds,
  requireSchoolAdmin,
  requireSchoolStaff,
} from '../school/schoolAuthorization';
import { listLinkedStudents, listSeatedStudents, listStudents } from './rosterQueries';

export function registerRosterRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(STUDENT_PATHS.students, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const { cursor, ...filter } = studentListQuerySchema.parse(request.query);
    const students = await listStudents(pool, access.organizationId, {
      ...filter,
      afterSortKey: decodeCursor(cursor, studentCursorSchema),
      permittedSectionIds: isSchoolAdmin(access)
        ? undefined
        : await listPermittedSectionIds(pool, access, 'canReadRoster'),
    });
    response.json(createPage(students, student => [normalizeSearchText(student.name), student.id]));
  });

  router.get(STUDENT_PATHS.seatedStudents, async (request, response) => {
    const { organizationId } = await requireSchoolAdmin(context, request);
    const { sectionId } = sectionParamsSchema.parse(request.params);
    response.json(await listSeatedStudents(pool, organizationId, sectionId));
  });

  router.get(STUDENT_PATHS.linkedStudents, async (request, response) => {
    const { organizationId, userId } = await requireRole(context, request, FAMILY_ROLES);
    response.json(await listLinkedStudents(pool, organizationId, userId));
  });
}
