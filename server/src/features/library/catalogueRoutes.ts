import {
  acquisitionSchema,
  catalogueCursorSchema,
  catalogueQuerySchema,
  LIBRARY_PATHS,
  libraryDateCursorSchema,
  libraryItemSchema,
  libraryLabelParamsSchema,
  libraryLabelSchema,
  pageQuerySchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireFound } from '../../http/httpErrors';
import { createPage, decodeCursor } from '../../http/pagination';
import type { ServerContext } from '../../serverContext';
import { requireAdminRecordKey } from '../school/requireAdminRecordKey';
import { requireSchoolAdmin } from '../school/schoolAuthorization';
import { listAcquisitions } from './acquisitionQueries';
import {
  getItemDetail,
  getLibraryOverview,
  removeAcquisition,
  removeItem,
  saveAcquisition,
  saveItem,
} from './catalogueService';
import { listItems } from './itemQueries';
import { deleteLabel, upsertLabel } from './labelQueries';

export function registerCatalogueRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(LIBRARY_PATHS.overview, async (request, response) => {
    response.json(await getLibraryOverview(pool, await requireSchoolAdmin(context, request)));
  });

  router.put(LIBRARY_PATHS.label, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    const { kind } = libraryLabelParamsSchema.parse(request.params);
    const { name } = libraryLabelSchema.parse(request.body);
    requireFound(await upsertLabel(pool, kind, key, name), 'library label');
    response.sendStatus(204);
  });

  router.delete(LIBRARY_PATHS.label, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    await deleteLabel(pool, libraryLabelParamsSchema.parse(request.params).kind, key);
    response.sendStatus(204);
  });

  router.get(LIBRARY_PATHS.items, async (request, response) => {
    const { organizationId } = await requireSchoolAdmin(context, request);
    const { cursor, ...filter } = catalogueQuerySchema.parse(request.query);
    const [afterItemId] = decodeCursor(cursor, catalogueCursorSchema) ?? [];
    const items = await listItems(pool, organizationId, filter, afterItemId);
    response.json(createPage(items, item => [item.id]));
  });

  router.get(LIBRARY_PATHS.item, async (request, response) => {
    response.json(await getItemDetail(pool, await requireAdminRecordKey(context, request)));
  });

  router.put(LIBRARY_PATHS.item, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    await saveItem(pool, key, libraryItemSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.delete(LIBRARY_PATHS.item, async (request, response) => {
    await removeItem(pool, await requireAdminRecordKey(context, request));
    response.sendStatus(204);
  });

  router.get(LIBRARY_PATHS.acquisitions, async (request, response) => {
    const { organizationId } = await requireSchoolAdmin(context, request);
    const sortKey = decodeCursor(
      pageQuerySchema.parse(request.query).cursor,
      libraryDateCursorSchema,
    );
    const acquisitions = await listAcquisitions(pool, organizationId, sortKey);
    response.json(createPage(acquisitions, ({ acquiredOn, id }) => [acquiredOn, id]));
  });

  router.put(LIBRARY_PATHS.acquisition, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    await saveAcquisition(pool, key, acquisitionSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.delete(LIBRARY_PATHS.acquisition, async (request, response) => {
    await removeAcquisition(pool, await requireAdminRecordKey(context, request));
    response.sendStatus(204);
  });
}
