import * as z from 'zod';
import { createRequiredTextSchema, latitudeSchema, longitudeSchema } from '../api/commonSchemas';
import { LANGUAGES } from '../locale/language';

const numericTextSchema = z.string().min(1).transform(Number);
const languageSchema = z.enum(LANGUAGES).default('en');

export const coordinatesQuerySchema = z.object({
  latitude: numericTextSchema.pipe(latitudeSchema),
  longitude: numericTextSchema.pipe(longitudeSchema),
});

export const citySearchSchema = z.object({
  query: createRequiredTextSchema(100),
  language: languageSchema,
});
export const nearestCitySchema = coordinatesQuerySchema.extend({ language: languageSchema });
