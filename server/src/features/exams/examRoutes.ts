import {
  EXAM_PATHS,
  examPaperParamsSchema,
  examParamsSchema,
  examSchema,
  gradeScaleSchema,
  SCHOOL_ROLES,
  sectionMarksParamsSchema,
  type GradeScale,
  type StudentMarks,
} from '@riwaq/core';
import type { Router } from 'express';
import type { ServerContext } from '../../serverContext';
import { requireReadableStudent } from '../school/requireReadableStudent';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import {
  requireSchoolAdmin,
  requireSchoolStaff,
  requireSectionRight,
  requireSubjectRight,
} from '../school/schoolAuthorization';
import { deleteExam, listExams } from './examQueries';
import {
  getExamOverview,
  getSectionMarks,
  listReadableStudentExams,
  saveExam,
  saveMarks,
} from './examService';
import { listGrades, replaceGrades } from './gradeQueries';

export function registerExamRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(EXAM_PATHS.exams, async (request, response) => {
    const { organizationId } = await requireSchoolStaff(context, request);
    response.json(await listExams(pool, organizationId));
  });

  router.get(EXAM_PATHS.exam, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    response.json(await getExamOverview(pool, access, examParamsSchema.parse(request.params)));
  });

  router.put(EXAM_PATHS.exam, async (request, response) => {
    await requireSchoolAdmin(context, request);
    await saveExam(pool, examParamsSchema.parse(request.params), examSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.delete(EXAM_PATHS.exam, async (request, response) => {
    await requireSchoolAdmin(context, request);
    await deleteExam(pool, examParamsSchema.parse(request.params));
    response.sendStatus(204);
  });

  router.get(EXAM_PATHS.sectionMarks, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const key = sectionMarksParamsSchema.parse(request.params);
    const rights = await requireSectionRight(pool, access, 'canReadRoster', key);
    response.json(await getSectionMarks(pool, key, rights));
  });

  router.put(EXAM_PATHS.subjectMarks, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const key = examPaperParamsSchema.parse(request.params);
    await requireSubjectRight(pool, access, 'record', key);
    await saveMarks(pool, key, request.body);
    response.sendStatus(204);
  });

  router.get(EXAM_PATHS.studentMarks, async (request, response) => {
    const { access, student } = await requireReadableStudent(context, request, SCHOOL_ROLES);
    response.json({
      exams: await listReadableStudentExams(pool, access, student),
      grades: await listGrades(pool, access.organizationId),
    } satisfies StudentMarks);
  });

  router.get(EXAM_PATHS.gradeScale, async (request, response) => {
    const { organizationId } = await requireSchoolStaff(context, request);
    response.json({ grades: await listGrades(pool, organizationId) } satisfies GradeScale);
  });

  router.put(EXAM_PATHS.gradeScale, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { grades } = gradeScaleSchema.parse(request.body);
    await runWithSchoolLock(pool, access, client =>
      replaceGrades(client, access.organizationId, grades),
    );
    response.sendStatus(204);
  });
}
