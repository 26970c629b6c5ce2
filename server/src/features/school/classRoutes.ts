import {
  SCHOOL_PATHS,
  schoolClassSchema,
  schoolRecordParamsSchema,
  sectionSchema,
  subjectSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireFound } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import { upsertSection } from './classQueries';
import { closeClass, closeSection, closeSubject, saveClass, saveSubject } from './classService';
import { requireAdminRecordKey } from './requireAdminRecordKey';
import { runWithSchoolLock } from './runWithSchoolLock';
import { requireSchoolAdmin } from './schoolAuthorization';

export function registerClassRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.put(SCHOOL_PATHS.class, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    const input = schoolClassSchema.parse(request.body);
    await runWithSchoolLock(pool, key, client => saveClass(client, key, input));
    response.sendStatus(204);
  });

  router.delete(SCHOOL_PATHS.class, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    await runWithSchoolLock(pool, key, client => closeClass(client, key));
    response.sendStatus(204);
  });

  router.put(SCHOOL_PATHS.section, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    const input = sectionSchema.parse(request.body);
    requireFound(
      await runWithSchoolLock(pool, key, client => upsertSection(client, key, input)),
      'section',
    );
    response.sendStatus(204);
  });

  router.delete(SCHOOL_PATHS.section, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    await runWithSchoolLock(pool, key, client => closeSection(client, key));
    response.sendStatus(204);
  });

  router.put(SCHOOL_PATHS.subject, async (request, response) => {
    const { today } = await requireSchoolAdmin(context, request);
    const key = schoolRecordParamsSchema.parse(request.params);
    const input = subjectSchema.parse(request.body);
    await runWithSchoolLock(pool, key, client => saveSubject(client, key, input, today));
    response.sendStatus(204);
  });

  router.delete(SCHOOL_PATHS.subject, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    await runWithSchoolLock(pool, key, client => closeSubject(client, key));
    response.sendStatus(204);
  });
}
