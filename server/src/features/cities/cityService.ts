import lookUpTimeZone from '@photostructure/tz-lookup';
import {
  calculateDistanceKm,
  normalizeSearchText,
  type City,
  type Coordinates,
  type Language,
} from '@riwaq/core';
import { around } from 'geokdbush';
import { getCityIndex, type IndexedCity } from './cityIndex';

const MAX_RESULT_COUNT = 12;
const NEAREST_CANDIDATE_COUNT = 30;

const COUNTRY_NAMES: Record<Language, Intl.DisplayNames> = {
  en: new Intl.DisplayNames('en', { type: 'region' }),
  ar: new Intl.DisplayNames('ar', { type: 'region' }),
};

function getCountryName({ record }: IndexedCity, language: Language): string {
  return COUNTRY_NAMES[language].of(record.country) ?? record.country;
}

function toCity(city: IndexedCity, language: Language): City {
  const { record, arabicName, latitude, longitude } = city;
  return {
    id: record.cityId,
    name: language === 'ar' && arabicName ? arabicName : record.name,
    regionCode: record.country === 'US' ? record.adminCode : null,
    countryCode: record.country,
    countryName: getCountryName(city, language),
    latitude,
    longitude,
    timeZone: lookUpTimeZone(latitude, longitude),
  };
}

/** Most populous first. Text after a comma narrows by country or state: "London, Canada". */
export async function searchCities(query: string, language: Language): Promise<City[]> {
  const [name = '', qualifier] = query.split(/[,،]/).map(normalizeSearchText);
  const matchesQualifier = (city: IndexedCity): boolean =>
    !qualifier ||
    [getCountryName(city, language), city.record.country, city.record.adminCode].some(text =>
      normalizeSearchText(text).startsWith(qualifier),
    );

  const { cities } = await getCityIndex();
  const nameMatches = name
    ? cities.filter(city => city.searchNames.some(searchName => searchName.startsWith(name)))
    : [];
  const qualifiedMatches = nameMatches.filter(matchesQualifier);
  const matches = qualifiedMatches.length > 0 ? qualifiedMatches : nameMatches;
  return matches.slice(0, MAX_RESULT_COUNT).map(city => toCity(city, language));
}

/** Weighs population against distance, so central London is "London" and not "Soho". */
export async function getNearestCity(position: Coordinates, language: Language): Promise<City> {
  const { cities, spatialIndex } = await getCityIndex();
  const getWeight = (city: IndexedCity): number =>
    city.record.population / (1 + calculateDistanceKm(position, city)) ** 2;
  const nearestCity = around(
    spatialIndex,
    position.longitude,
    position.latitude,
    NEAREST_CANDIDATE_COUNT,
  )
    .flatMap(index => cities[index] ?? [])
    .reduce((bestCity, city) => (getWeight(city) > getWeight(bestCity) ? city : bestCity));
  return toCity(nearestCity, language);
}
