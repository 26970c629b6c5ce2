import * as z from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
} from '../api/commonSchemas';
import { moneySchema } from '../fees/feeSchemas';
import { schoolRecordNameSchema } from '../school/schoolSchemas';
import { ACQUISITION_SOURCES, LIBRARY_LABEL_KINDS, LOAN_OUTCOMES } from './libraryApi';

export const libraryLabelParamsSchema = z.object({ kind: z.enum(LIBRARY_LABEL_KINDS) });
export const libraryLabelSchema = z.object({ name: schoolRecordNameSchema });

const acquisitionDetailsSchema = z.object({
  acquiredOn: calendarDateSchema,
  copyCount: z.int().min(1).max(5000),
  source: z.enum(ACQUISITION_SOURCES),
  supplier: createTextSchema(120),
  cost: moneySchema.nullable(),
});
export type AcquisitionDetails = z.infer<typeof acquisitionDetailsSchema>;

export const acquisitionSchema = acquisitionDetailsSchema.extend({ itemId: idSchema });
export type AcquisitionInput = z.infer<typeof acquisitionSchema>;

export const libraryItemSchema = z.object({
  title: createRequiredTextSchema(160),
  author: createTextSchema(120),
  categoryId: idSchema.nullable(),
  locationId: idSchema.nullable(),
  /** The first copies of a new item. */
  acquisition: acquisitionDetailsSchema.optional(),
});
export type LibraryItemInput = z.infer<typeof libraryItemSchema>;

export const catalogueQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(100).optional(),
  categoryId: idSchema.optional(),
  locationId: idSchema.optional(),
});
export type CatalogueFilter = Omit<z.infer<typeof catalogueQuerySchema>, 'cursor'>;

export const catalogueCursorSchema = z.tuple([idSchema]);
export const libraryDateCursorSchema = z.tuple([calendarDateSchema, idSchema]);

export const loanListQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(100).optional(),
  status: z.enum(['open', 'overdue']).default('open'),
});
export type LoanFilter = Omit<z.infer<typeof loanListQuerySchema>, 'cursor'>;

export const loanSchema = z.object({
  itemId: idSchema,
  studentId: idSchema,
  dueDate: calendarDateSchema,
});
export type LoanInput = z.infer<typeof loanSchema>;

export const loanRenewalSchema = loanSchema.pick({ dueDate: true });

/** Null reopens a loan that was closed by mistake. */
export const loanOutcomeSchema = z.object({ outcome: z.enum(LOAN_OUTCOMES).nullable() });
