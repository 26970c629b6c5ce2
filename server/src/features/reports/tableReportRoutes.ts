import {
  arrearsReportQuerySchema,
  attendanceReportQuerySchema,
  examReportQuerySchema,
  formatCalendarDate,
  formatSectionName,
  reportOutputSchema,
  SCHOOL_REPORT_PATHS,
  type Language,
} from '@riwaq/core';
import type { Router } from 'express';
import type { ServerContext } from '../../serverContext';
import { requireRegisterRight } from '../attendance/requireRegisterRight';
import { getSectionMarks } from '../exams/examService';
import {
  listPermittedSectionIds,
  requireSchoolAdmin,
  requireSchoolStaff,
  requireSectionRight,
} from '../school/schoolAuthorization';
import { getSchoolSettings } from '../school/structureQueries';
import { createArrearsTable } from './createArrearsTable';
import { createAttendanceTable } from './createAttendanceTable';
import { createExamResultsTable } from './createExamResultsTable';
import { formatReportPeriod } from './formatReportPeriod';
import { REPORT_TEXTS } from './reportTexts';
import { sendReportTable } from './sendReportTable';
import { getRegisterNames, listArrears, listAttendanceTotals } from './tableReportQueries';

export function registerTableReportRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  async function describeSection(
    sectionId: string | undefined,
    subjectId: string | null,
    language: Language,
  ): Promise<string> {
    if (!sectionId) {
      return REPORT_TEXTS[language].allSections;
    }
    const names = await getRegisterNames(pool, sectionId, subjectId);
    return [formatSectionName(names), names.subjectName].filter(Boolean).join(' · ');
  }

  router.get(SCHOOL_REPORT_PATHS.attendance, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const output = reportOutputSchema.parse(request.query);
    const { sectionId, ...query } = attendanceReportQuerySchema.parse(request.query);
    if (sectionId) {
      await requireRegisterRight(pool, access, 'read', { sectionId, subjectId: query.subjectId });
    }
    const sectionIds = sectionId
      ? [sectionId]
      : await listPermittedSectionIds(pool, access, 'canTakeDailyAttendance');
    const students = await listAttendanceTotals(pool, sectionIds, query);
    const scope = {
      sectionTitle: await describeSection(sectionId, query.subjectId, output.language),
      period: formatReportPeriod(query, output.language),
    };
    const table = createAttendanceTable(students, scope, output.language);
    await sendReportTable(pool, response, access, table, output);
  });

  router.get(SCHOOL_REPORT_PATHS.examResults, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const output = reportOutputSchema.parse(request.query);
    const key = {
      ...examReportQuerySchema.parse(request.query),
      organizationId: access.organizationId,
    };
    const rights = await requireSectionRight(pool, access, 'canReadRoster', key);
    const table = createExamResultsTable(await getSectionMarks(pool, key, rights), output.language);
    await sendReportTable(pool, response, access, table, output);
  });

  router.get(SCHOOL_REPORT_PATHS.feeArrears, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const output = reportOutputSchema.parse(request.query);
    const { sectionId } = arrearsReportQuerySchema.parse(request.query);
    if (sectionId) {
      await requireSectionRight(pool, access, 'canReadRoster', { sectionId });
    }
    const students = await listArrears(pool, access, sectionId);
    const { currency } = await getSchoolSettings(pool, access.organizationId);
    const scope = {
      sectionTitle: await describeSection(sectionId, null, output.language),
      period: formatCalendarDate(access.today, 'dayMonthYear', output.language),
    };
    const table = createArrearsTable(students, currency, scope, output.language);
    await sendReportTable(pool, response, access, table, output);
  });
}
