import {
  ACTIVITY_PATHS,
  activityCursorSchema,
  activityQuerySchema,
  DASHBOARD_PATHS,
  dashboardQuerySchema,
  SCHOOL_ROLES,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireRole } from '../../http/authorization';
import { createPage, decodeCursor } from '../../http/pagination';
import type { ServerContext } from '../../serverContext';
import { requireReadableStudent } from '../school/requireReadableStudent';
import { requireSchoolAdmin } from '../school/schoolAuthorization';
import { listReadableActivity } from './activityService';
import { getSchoolDashboard, getTeacherDashboard } from './dashboardService';

export function registerDashboardRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(DASHBOARD_PATHS.school, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { period } = dashboardQuerySchema.parse(request.query);
    response.json(await getSchoolDashboard(pool, access, period));
  });

  router.get(DASHBOARD_PATHS.teacher, async (request, response) => {
    const access = await requireRole(context, request, ['teacher']);
    const { period } = dashboardQuerySchema.parse(request.query);
    response.json(await getTeacherDashboard(pool, access, period));
  });

  router.get(ACTIVITY_PATHS.studentActivity, async (request, response) => {
    const { access, student } = await requireReadableStudent(context, request, SCHOOL_ROLES);
    const { kind, cursor } = activityQuerySchema.parse(request.query);
    const entries = await listReadableActivity(pool, access, student, {
      kind,
      cursor: decodeCursor(cursor, activityCursorSchema),
    });
    response.json(createPage(entries, ({ date, sortKey }) => [date, sortKey]));
  });
}
