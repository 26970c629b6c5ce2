import { dateRangeSchema, imageParamsSchema, ORGANIZATION_PATHS } from '@riwaq/core';
import type { Router } from 'express';
import { requireVisibleOrganization } from '../../http/authorization';
import { requireFound } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import { findImageData, getOrganizationDetail, getPrayerTimetable } from './organizationQueries';
import { getCachedDateRange } from './organizationSql';

export function registerOrganizationRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get(ORGANIZATION_PATHS.detail, async (request, response) => {
    const { id } = await requireVisibleOrganization(context, request);
    response.json(await getOrganizationDetail(pool, id, getCachedDateRange(clock.getNow())));
  });

  router.get(ORGANIZATION_PATHS.prayerTimetable, async (request, response) => {
    const { id } = await requireVisibleOrganization(context, request);
    response.json(await getPrayerTimetable(pool, id, dateRangeSchema.parse(request.query)));
  });

  router.get(ORGANIZATION_PATHS.image, async (request, response) => {
    const { imageId, size } = imageParamsSchema.parse(request.params);
    const imageData = requireFound(await findImageData(pool, imageId, size), 'image');
    response
      .type('jpeg')
      .set('Cache-Control', 'public, max-age=31536000, immutable')
      .send(imageData);
  });
}
