import {
  getCountryCalculation,
  isValidTimeZone,
  type CalculationSettings,
  type Coordinates,
  type FacilityKind,
} from '@riwaq/core';
import { find as listTimeZones } from 'geo-tz/all';
import { around } from 'geokdbush';
import { getCityIndex, type IndexedCity } from '../../cities/cityIndex';
import { createSlug } from '../createSlug';
import { InvalidMapFileError, type MapElement, type Tags } from './parseMapFile';

export interface MosqueListing extends Coordinates {
  openStreetMapId: string;
  name: string;
  alternateNames: string;
  slug: string;
  address: string;
  phone: string;
  website: string;
  timeZone: string;
  calculation: CalculationSettings;
  facilities: FacilityKind[];
}

const CITY_CANDIDATE_COUNT = 10;
const ALTERNATE_NAME_KEY_PATTERN = /^(name:|(alt|int|official|short)_name)/;
const FACILITY_TAGS: [key: string, kind: FacilityKind][] = [
  ['female', 'womens_area'],
  ['wheelchair', 'step_free'],
];

const validityByTimeZone = new Map<string, boolean>();

export function isMosque({ tags: { amenity, building, religion } }: MapElement): boolean {
  if (amenity === 'place_of_worship' && religion !== undefined) {
    return /^(muslim|islam)$/i.test(religion);
  }
  // A mosque building with another amenity has been converted to that use.
  const isUsedForWorship = amenity === undefined || amenity === 'place_of_worship';
  return amenity === 'mosque' || (building === 'mosque' && isUsedForWorship);
}

function getMidpoint(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** The centre of the bounding box, as Overpass's `out center` gives it. */
function getPosition({ openStreetMapId = 'a feature', points }: MapElement): Coordinates {
  if (points.length === 0) {
    throw new InvalidMapFileError(
      `${openStreetMapId} has no position; end the Overpass query with "out center"`,
    );
  }
  const latitude = getMidpoint(points.map(point => point.latitude));
  const longitude = getMidpoint(points.map(point => point.longitude));
  if (Math.abs(latitude) > 90 || Math.abs(longitude) > 180) {
    throw new InvalidMapFileError(
      `${openStreetMapId} is out of range: latitude ${latitude}, longitude ${longitude}`,
    );
  }
  return { latitude, longitude };
}

/** Remembers each answer, because isValidTimeZone takes longer than the rest of a listing. */
function isSupportedTimeZone(timeZone: string): boolean {
  const isValid = validityByTimeZone.get(timeZone) ?? isValidTimeZone(timeZone);
  validityByTimeZone.set(timeZone, isValid);
  return isValid;
}

/**
 * Uses exact boundaries, because no admin confirms an imported zone. tz-lookup's approximation puts
 * Thai border towns in Malaysia's zone, which makes every prayer time an hour late.
 */
function getTimeZone({ latitude, longitude }: Coordinates): string {
  return listTimeZones(latitude, longitude).find(isSupportedTimeZone) ?? 'UTC';
}

/** Prefers a city in `timeZone`, because the nearest one can lie across a border. */
async function findLocalCity(
  position: Coordinates,
  timeZone: string,
): Promise<IndexedCity['record'] | undefined> {
  const { cities, spatialIndex } = await getCityIndex();
  const nearbyCities = around(
    spatialIndex,
    position.longitude,
    position.latitude,
    CITY_CANDIDATE_COUNT,
  ).flatMap(index => cities[index] ?? []);
  const localCity = nearbyCities.find(city => getTimeZone(city) === timeZone);
  return (localCity ?? nearbyCities[0])?.record;
}

function listAlternateNames(tags: Tags): string[] {
  return Object.keys(tags)
    .filter(key => ALTERNATE_NAME_KEY_PATTERN.test(key))
    .flatMap(key => tags[key] ?? []);
}

/** translateUnnamedMosque recognizes these labels. */
function describeUnnamedMosque(tags: Tags, cityName: string | undefined): string {
  return tags['addr:street'] ? `Mosque on ${tags['addr:street']}` : `Mosque near ${cityName}`;
}

function formatAddress(tags: Tags, cityName: string | undefined): string {
  const street =
    tags['addr:street'] && `${tags['addr:housenumber'] ?? ''} ${tags['addr:street']}`.trim();
  return tags['addr:full'] ?? [street, tags['addr:city'] ?? cityName].filter(Boolean).join(', ');
}

/** OpenStreetMap separates several values with semicolons. */
function getContact(tags: Tags, key: 'phone' | 'website'): string {
  return (tags[key] ?? tags[`contact:${key}`])?.split(';')[0]?.trim() ?? '';
}

export async function createMosqueListing(element: MapElement): Promise<MosqueListing> {
  const { tags } = element;
  const position = getPosition(element);
  const timeZone = getTimeZone(position);
  const city = await findLocalCity(position, timeZone);
  const alternateNames = listAlternateNames(tags);
  const taggedName = tags.name ?? tags['name:en'] ?? alternateNames[0];
  const name = taggedName ?? describeUnnamedMosque(tags, city?.name);
  const website = getContact(tags, 'website');
  // Without an id, the position identifies the mosque in a later import.
  const openStreetMapId =
    element.openStreetMapId ??
    `position/${position.latitude.toFixed(6)}/${position.longitude.toFixed(6)}`;

  return {
    ...position,
    openStreetMapId,
    name,
    alternateNames: taggedName ? alternateNames.join(' ') : 'مسجد',
    slug: createSlug(name, openStreetMapId.replace(/[/.]/g, '-')),
    address: formatAddress(tags, city?.name),
    phone: getContact(tags, 'phone'),
    website: /^https?:\/\//.test(website) ? website : '',
    timeZone,
    calculation: getCountryCalculation(tags['addr:country'] ?? city?.country ?? ''),
    facilities: FACILITY_TAGS.filter(([key]) => tags[key] === 'yes').map(([, kind]) => kind),
  };
}
