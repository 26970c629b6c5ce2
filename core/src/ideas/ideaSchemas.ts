import * as z from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
} from '../api/commonSchemas';
import { IDEA_LIST_NAMES, IDEA_STATUSES } from './ideaApi';

export const ideaSchema = z.object({ text: createRequiredTextSchema(500) });

export const ideaStatusSchema = z.object({ status: z.enum(IDEA_STATUSES) });

export const ideaParamsSchema = z.object({ ideaId: idSchema });

export const ideaListQuerySchema = pageQuerySchema.extend({
  listName: z.enum(IDEA_LIST_NAMES).default('open'),
  searchText: createTextSchema(100).default(''),
});
