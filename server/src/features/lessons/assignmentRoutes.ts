import {
  ASSIGNMENT_PATHS,
  assignmentCursorSchema,
  assignmentListQuerySchema,
  assignmentParamsSchema,
  assignmentResultParamsSchema,
  assignmentResultSchema,
  assignmentSchema,
  pageQuerySchema,
  SCHOOL_ROLES,
  type Assignment,
  type AssignmentCursor,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireUser } from '../../http/authorization';
import { requireFound } from '../../http/httpErrors';
import { createPage, decodeCursor } from '../../http/pagination';
import type { ServerContext } from '../../serverContext';
import { requireReadableStudent } from '../school/requireReadableStudent';
import {
  listPermittedSectionIds,
  requireSchoolStaff,
  requireSectionRight,
} from '../school/schoolAuthorization';
import { findMarkingSheet, listAssignments, listCurrentAssignments } from './assignmentQueries';
import { removeAssignment, removeResult, saveAssignment, saveResult } from './assignmentService';
import { getStudentLessonSummary, listStudentHistory } from './studentLessonService';

function getSortKey({ dueDate, id }: Assignment): AssignmentCursor {
  return [dueDate, id];
}

export function registerAssignmentRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get(ASSIGNMENT_PATHS.currentAssignments, async (request, response) => {
    const { userId } = await requireUser(context, request);
    response.json(await listCurrentAssignments(pool, userId, clock.getNow()));
  });

  router.get(ASSIGNMENT_PATHS.assignments, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const { sectionId, cursor } = assignmentListQuerySchema.parse(request.query);
    const permittedIds = await listPermittedSectionIds(pool, access, 'canTeach');
    const assignments = await listAssignments(pool, {
      organizationId: access.organizationId,
      sectionIds: permittedIds.filter(id => !sectionId || id === sectionId),
      cursor: decodeCursor(cursor, assignmentCursorSchema),
    });
    response.json(createPage(assignments, getSortKey));
  });

  router.get(ASSIGNMENT_PATHS.assignment, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const key = assignmentParamsSchema.parse(request.params);
    const sheet = requireFound(await findMarkingSheet(pool, key), 'assignment');
    await requireSectionRight(pool, access, 'canTeach', sheet.assignment);
    response.json(sheet);
  });

  router.put(ASSIGNMENT_PATHS.assignment, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const key = assignmentParamsSchema.parse(request.params);
    await saveAssignment(pool, access, key, assignmentSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.delete(ASSIGNMENT_PATHS.assignment, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    await removeAssignment(pool, access, assignmentParamsSchema.parse(request.params));
    response.sendStatus(204);
  });

  router.put(ASSIGNMENT_PATHS.result, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const key = assignmentResultParamsSchema.parse(request.params);
    await saveResult(context, access, key, assignmentResultSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.delete(ASSIGNMENT_PATHS.result, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    await removeResult(pool, access, assignmentResultParamsSchema.parse(request.params));
    response.sendStatus(204);
  });

  router.get(ASSIGNMENT_PATHS.studentSummary, async (request, response) => {
    const { access, student } = await requireReadableStudent(context, request, SCHOOL_ROLES);
    response.json(await getStudentLessonSummary(pool, student.id, access.today));
  });

  router.get(ASSIGNMENT_PATHS.studentHistory, async (request, response) => {
    const { access, student } = await requireReadableStudent(context, request, SCHOOL_ROLES);
    const { cursor } = pageQuerySchema.parse(request.query);
    const sortKey = decodeCursor(cursor, assignmentCursorSchema);
    const assignments = await listStudentHistory(pool, student.id, access.today, sortKey);
    response.json(createPage(assignments, getSortKey));
  });
}
