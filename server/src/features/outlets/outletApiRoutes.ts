import { buildOutletPath, getMonthRange, monthPdfQuerySchema, OUTLET_PATHS } from '@riwaq/core';
import type { Router } from 'express';
import { requireVisibleOrganization } from '../../http/authorization';
import { createRateLimiter } from '../../http/rateLimiter';
import { sendPdf } from '../../pdf/sendPdf';
import type { ServerContext } from '../../serverContext';
import { getOrganizationDetail } from '../organizations/organizationQueries';

export function registerOutletApiRoutes(router: Router, context: ServerContext): void {
  const { pool, publicUrl } = context;
  // A PDF takes far more CPU time than any other request that needs no sign-in.
  const pdfLimiter = createRateLimiter(pool, {
    name: 'pdf_per_address',
    maxCount: 120,
    windowMinutes: 10,
  });

  router.get(OUTLET_PATHS.monthPdf, async (request, response) => {
    const { id } = await requireVisibleOrganization(context, request);
    const { month: yearMonth, ...options } = monthPdfQuerySchema.parse(request.query);
    await pdfLimiter.consumeAttempt(request.ip ?? '');
    const month = getMonthRange(`${yearMonth}-01`);
    const organization = await getOrganizationDetail(pool, id, month);
    const publicPageUrl =
      organization.listingStatus === 'listed'
        ? publicUrl + buildOutletPath('publicPage', organization.slug)
        : null;
    const { renderMonthPdf } = await import('./pdf/renderMonthPdf');
    const pdf = await renderMonthPdf({ organization, month, publicPageUrl, options });
    sendPdf(response, `${organization.slug}-${yearMonth}`, pdf);
  });
}
