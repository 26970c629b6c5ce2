import {
  MAX_PDF_REPORT_CARD_COUNT,
  reportCardsQuerySchema,
  reportOutputSchema,
  reportTermQuerySchema,
  SCHOOL_REPORT_PATHS,
  SCHOOL_STAFF_ROLES,
  type Language,
} from '@riwaq/core';
import type { Response, Router } from 'express';
import type { Pool } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import { ConflictError, requireFound } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import { requireReadableStudent } from '../school/requireReadableStudent';
import { requireSchoolStaff, requireSectionRight } from '../school/schoolAuthorization';
import { createReportCardsTable } from './createReportCardsTable';
import { findTermReportCards, type TermReportCards } from './reportCardQueries';
import { REPORT_TEXTS } from './reportTexts';
import { sendReportPdf } from './sendReportPdf';
import { assertWithinPdfLimit, sendReportTable } from './sendReportTable';
import { getRegisterNames } from './tableReportQueries';

// A report card shows every subject, so among teachers only the class teacher may read it.
const CLASS_TEACHER_RIGHT = 'canTakeDailyAttendance';

async function sendReportCardsPdf(
  pool: Pool,
  response: Response,
  { organizationName, userId }: OrganizationAccess,
  reportCards: TermReportCards,
  language: Language,
): Promise<void> {
  if (reportCards.cards.length === 0) {
    throw new ConflictError('NOT_ENROLLED_IN_TERM', { termName: reportCards.term.name });
  }
  assertWithinPdfLimit(reportCards.cards.length, MAX_PDF_REPORT_CARD_COUNT);
  const fileName = REPORT_TEXTS[language].reportCard;
  await sendReportPdf(
    pool,
    response,
    { userId, fileName },
    { organizationName, language, reportCards },
  );
}

export function registerReportCardRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(SCHOOL_REPORT_PATHS.reportCards, async (request, response) => {
    const access = await requireSchoolStaff(context, request);
    const output = reportOutputSchema.parse(request.query);
    const { termId, ...filter } = reportCardsQuerySchema.parse(request.query);
    await requireSectionRight(pool, access, CLASS_TEACHER_RIGHT, filter);
    const reportCards = requireFound(
      await findTermReportCards(pool, access.organizationId, termId, filter),
      'term',
    );
    if (output.format === 'pdf') {
      await sendReportCardsPdf(pool, response, access, reportCards, output.language);
      return;
    }
    const section = await getRegisterNames(pool, filter.sectionId, null);
    await sendReportTable(
      pool,
      response,
      access,
      createReportCardsTable(reportCards, section, output.language),
      output,
    );
  });

  router.get(SCHOOL_REPORT_PATHS.studentReportCard, async (request, response) => {
    const allowedRoles = [...SCHOOL_STAFF_ROLES, 'parent'] as const;
    const { access, student } = await requireReadableStudent(context, request, allowedRoles);
    const isTeacherOnly = student.grantingRoles.every(role => role === 'teacher');
    if (isTeacherOnly) {
      await requireSectionRight(pool, access, CLASS_TEACHER_RIGHT, student);
    }
    const { language } = reportOutputSchema.parse(request.query);
    const { termId } = reportTermQuerySchema.parse(request.query);
    const filter = {
      studentId: student.id,
      sectionId: isTeacherOnly ? student.sectionId : undefined,
    };
    const reportCards = requireFound(
      await findTermReportCards(pool, access.organizationId, termId, filter),
      'term',
    );
    await sendReportCardsPdf(pool, response, access, reportCards, language);
  });
}
