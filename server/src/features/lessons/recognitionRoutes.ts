import {
  pageQuerySchema,
  RECOGNITION_PATHS,
  recognitionParamsSchema,
  recognitionSchema,
  SCHOOL_ROLES,
  SCHOOL_STAFF_ROLES,
  type StudentSummary,
} from '@riwaq/core';
import type { Request, Router } from 'express';
import { createPage } from '../../http/pagination';
import { decodeTimeCursor } from '../../http/timeCursor';
import type { ServerContext } from '../../serverContext';
import { requireReadableStudent } from '../school/requireReadableStudent';
import {
  listPermittedSectionIds,
  requireSchoolStaff,
  requireSectionRight,
} from '../school/schoolAuthorization';
import { deleteRecognition, listRecognitions, listStudentRecognitions } from './recognitionQueries';
import { saveRecognition } from './recognitionService';

export function registerRecognitionRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  async function requireTaughtStudent(request: Request): Promise<StudentSummary> {
    const { access, student } = await requireReadableStudent(context, request, SCHOOL_STAFF_ROLES);
    await requireSectionRight(pool, access, 'canTeach', student);
    return student;
  }

  router.get(RECOGNITION_PATHS.recognitions, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    const sectionIds = await listPermittedSectionIds(pool, access, 'canTeach');
    const recognitions = await listRecognitions(
      pool,
      access.organizationId,
      sectionIds,
      decodeTimeCursor(cursor),
    );
    response.json(createPage(recognitions, ({ awardedAt, id }) => [awardedAt, id]));
  });

  router.get(RECOGNITION_PATHS.studentRecognitions, async (request, response) => {
    const { student } = await requireReadableStudent(context, request, SCHOOL_ROLES);
    response.json(await listStudentRecognitions(pool, student.id));
  });

  router.put(RECOGNITION_PATHS.recognition, async (request, response) => {
    const student = await requireTaughtStudent(request);
    const key = recognitionParamsSchema.parse(request.params);
    await saveRecognition(context, key, recognitionSchema.parse(request.body), student.name);
    response.sendStatus(204);
  });

  router.delete(RECOGNITION_PATHS.recognition, async (request, response) => {
    await requireTaughtStudent(request);
    await deleteRecognition(pool, recognitionParamsSchema.parse(request.params));
    response.sendStatus(204);
  });
}
