import {
  ADMIN_ROLES,
  buildOutletPath,
  getMonthRange,
  monthPdfQuerySchema,
  OUTLET_PATHS,
  outletOptionsSchema,
  outletParamsSchema,
  type HallDisplayContent,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireRole, requireVisibleOrganization } from '../../http/authorization';
import { NotFoundError, requireFound } from '../../http/httpErrors';
import { createRateLimiter } from '../../http/rateLimiter';
import { PDF_RATE_LIMIT } from '../../http/sharedRateLimits';
import { sendPdf } from '../../pdf/sendPdf';
import type { ServerContext } from '../../serverContext';
import { getOrganizationDetail } from '../organizations/organizationQueries';
import { loadOutletContent } from './outletContent';
import { findListedOrganizationBySlug } from './outletQueries';

export function registerOutletApiRoutes(router: Router, context: ServerContext): void {
  const { pool, publicUrl } = context;
  const pdfLimiter = createRateLimiter(pool, PDF_RATE_LIMIT);

  router.get(OUTLET_PATHS.monthPdf, async (request, response) => {
    const { id } = await requireVisibleOrganization(context, request);
    const { month: yearMonth, ...options } = monthPdfQuerySchema.parse(request.query);
    await pdfLimiter.consumeAttempt(request.ip ?? '');
    const month = getMonthRange(`${yearMonth}-01`);
    const organization = await getOrganizationDetail(pool, id, month);
    const publicPageUrl =
      organization.listingStatus === 'listed'
        ? publicUrl + buildOutletPath('publicPage', organization.slug, options)
        : null;
    const { renderMonthPdf } = await import('./pdf/renderMonthPdf');
    const pdf = await renderMonthPdf({ organization, month, publicPageUrl, options });
    sendPdf(response, `${organization.slug}-${yearMonth}`, pdf);
  });

  router.get(OUTLET_PATHS.posterPdf, async (request, response) => {
    const { organizationId, userId } = await requireRole(context, request, ADMIN_ROLES);
    const options = outletOptionsSchema.parse(request.query);
    await pdfLimiter.consumeAttempt(userId);
    const { organization } = await loadOutletContent(context, organizationId);
    if (organization.listingStatus !== 'listed') {
      throw new NotFoundError('public page');
    }
    const publicPageUrl = publicUrl + buildOutletPath('publicPage', organization.slug, options);
    const { renderPosterPdf } = await import('./pdf/renderPosterPdf');
    const pdf = await renderPosterPdf(organization, publicPageUrl, options.language);
    sendPdf(response, `${organization.slug}-poster`, pdf);
  });

  router.get(OUTLET_PATHS.hallDisplay, async (request, response) => {
    const { slug } = outletParamsSchema.parse(request.params);
    const { id } = requireFound(
      await findListedOrganizationBySlug(pool, slug),
      'listed organization',
    );
    const { organization, events } = await loadOutletContent(context, id);
    const { name, timetable } = organization;
    response.json({ name, timetable, events } satisfies HallDisplayContent);
  });
}
