import type { Coordinates } from '@riwaq/core';
import * as z from 'zod';

export type Tags = Partial<Record<string, string>>;

export interface MapElement {
  /** As in `node/123`. Undefined for a GeoJSON feature that has no OpenStreetMap id. */
  openStreetMapId: string | undefined;
  tags: Tags;
  /** One point, or an outline. Not yet checked to be in range. */
  points: Coordinates[];
}

export class InvalidMapFileError extends Error {
  constructor(reason: string) {
    super(`Invalid OpenStreetMap file, nothing was imported: ${reason}`);
  }
}

/** Keeps the text values. PostgreSQL cannot store U+0000 or an unpaired surrogate. */
function toTags(properties: Record<string, unknown>): Tags {
  const tags: Tags = {};
  for (const [key, value] of Object.entries(properties)) {
    if (typeof value === 'string') {
      tags[key] = value.replace(/[\0\uD800-\uDFFF]/gu, '').trim() || undefined;
    }
  }
  return tags;
}

const propertiesSchema = z.record(z.string(), z.unknown());
const overpassPointSchema = z.object({ lat: z.number(), lon: z.number() });

const overpassElementSchema = overpassPointSchema.partial().extend({
  type: z.string(),
  id: z.number(),
  tags: propertiesSchema.default({}),
  center: overpassPointSchema.optional(),
  bounds: z
    .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
    .optional(),
  geometry: z.array(overpassPointSchema.nullable()).default([]),
  nodes: z.array(z.number()).default([]),
});
type OverpassElement = z.infer<typeof overpassElementSchema>;

const overpassSchema = z.object({
  elements: z.array(overpassElementSchema),
  // Overpass answers a timed-out query with partial results and this remark.
  remark: z
    .string()
    .refine(remark => !remark.includes('runtime error'), 'Overpass reported an incomplete result')
    .optional(),
});

const positionSchema = z
  .tuple([z.number(), z.number()], z.number())
  .transform(([longitude, latitude]) => [{ latitude, longitude }]);

/** Flattens the coordinates of any GeoJSON geometry, however deeply they are nested. */
const pointsSchema: z.ZodType<Coordinates[]> = z.union([
  positionSchema,
  z.array(z.lazy(() => pointsSchema)).transform(parts => parts.flat()),
]);

const featureSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  properties: propertiesSchema.nullish(),
  geometry: z.object({ coordinates: pointsSchema.default([]) }).nullable(),
});

const geoJsonSchema = z.object({ features: z.array(featureSchema) });

/** Reads the output of `out center`, `out bb`, `out geom`, and of `out` followed by a way's nodes. */
function listOverpassPoints(
  element: OverpassElement,
  nodesById: Map<number, OverpassElement>,
): Coordinates[] {
  const { center, bounds, geometry, nodes } = element;
  if (bounds) {
    return [
      { latitude: bounds.minlat, longitude: bounds.minlon },
      { latitude: bounds.maxlat, longitude: bounds.maxlon },
    ];
  }
  return [element, center, ...geometry, ...nodes.map(id => nodesById.get(id))].flatMap(point =>
    point?.lat === undefined || point.lon === undefined
      ? []
      : { latitude: point.lat, longitude: point.lon },
  );
}

function parseOverpass(json: unknown): MapElement[] {
  const { elements } = parseWithSchema(overpassSchema, json);
  const nodesById = new Map(
    elements.filter(({ type }) => type === 'node').map(node => [node.id, node]),
  );
  // An `area` is Overpass's copy of a way or a relation, without a position.
  return elements
    .filter(({ type }) => type !== 'area')
    .map(element => ({
      openStreetMapId: `${element.type}/${element.id}`,
      tags: toTags(element.tags),
      points: listOverpassPoints(element, nodesById),
    }));
}

/** Exporters write `node/123` (Overpass Turbo), `n123` (osmium), or `nodes` and `123` apart (HOT). */
function findOpenStreetMapId({
  id,
  properties,
}: z.infer<typeof featureSchema>): string | undefined {
  const candidates = [
    id,
    properties?.['@id'],
    properties?.id,
    `${properties?.osm_type}/${properties?.osm_id}`,
  ];
  for (const candidate of candidates) {
    const [, initial, elementId] = /^([nwr])[a-z_]*\/?(\d+)$/.exec(String(candidate)) ?? [];
    const type = ['node', 'way', 'relation'].find(name => name[0] === initial);
    if (type) {
      return `${type}/${elementId}`;
    }
  }
  return undefined;
}

function parseGeoJson(json: unknown): MapElement[] {
  return parseWithSchema(geoJsonSchema, json).features.map(feature => {
    const nestedTags = propertiesSchema.safeParse(feature.properties?.tags).data;
    return {
      openStreetMapId: findOpenStreetMapId(feature),
      tags: toTags({ ...feature.properties, ...nestedTags }),
      points: feature.geometry?.coordinates ?? [],
    };
  });
}

/** Reports only the first issue, since a large file can have thousands. */
function parseWithSchema<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new InvalidMapFileError(`${issue?.path.join('.')}: ${issue?.message}`);
  }
  return result.data;
}

function parseJson(fileText: string): unknown {
  try {
    // trim also removes a byte order mark.
    return JSON.parse(fileText.trim());
  } catch (error) {
    throw new InvalidMapFileError(`not valid JSON (${error})`);
  }
}

/** Parses Overpass JSON or a GeoJSON FeatureCollection. */
export function parseMapFile(fileText: string): MapElement[] {
  const json = parseJson(fileText);
  if (json instanceof Object && 'elements' in json) {
    return parseOverpass(json);
  }
  if (json instanceof Object && 'features' in json) {
    return parseGeoJson(json);
  }
  throw new InvalidMapFileError(
    'expected Overpass JSON with "elements" or GeoJSON with "features"',
  );
}
