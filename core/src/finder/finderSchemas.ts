import * as z from 'zod';
import { createTextSchema, pageQuerySchema } from '../api/commonSchemas';
import { coordinatesQuerySchema } from '../cities/citySchemas';
import { FACILITY_KINDS, ORGANIZATION_TYPES } from '../organizations/organizationTypes';
import { FINDER_RADII_KM, FINDER_SORT_ORDERS } from './finderApi';

/** An empty query parameter, as in `radiusKm=`, counts as absent. */
function createOptionalParameter<Value>(
  schema: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<Value | undefined>> {
  return z.preprocess(value => (value === '' ? undefined : value), schema.optional()).optional();
}

const radiusSchema = z.coerce
  .number()
  .positive()
  .max(Math.max(...FINDER_RADII_KM));

const facilitiesSchema = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.array(z.enum(FACILITY_KINDS)).max(FACILITY_KINDS.length));

export const finderCountSchema = coordinatesQuerySchema.extend({
  radiusKm: radiusSchema,
  query: createTextSchema(100).optional(),
  type: createOptionalParameter(z.enum(ORGANIZATION_TYPES)),
  facilities: createOptionalParameter(facilitiesSchema),
});

export const finderSearchSchema = finderCountSchema
  .extend({
    ...pageQuerySchema.shape,
    radiusKm: createOptionalParameter(radiusSchema),
    sort: createOptionalParameter(z.enum(FINDER_SORT_ORDERS)),
  })
  .refine(search => search.sort !== 'iqamah' || search.radiusKm !== undefined, {
    error: 'required',
    path: ['radiusKm'],
  });
