import { CITY_PATHS, citySearchSchema, nearestCitySchema } from '@riwaq/core';
import type { Router } from 'express';
import { getNearestCity, searchCities } from './cityService';

export function registerCityRoutes(router: Router): void {
  router.get(CITY_PATHS.search, async (request, response) => {
    const { query, language } = citySearchSchema.parse(request.query);
    response.json(await searchCities(query, language));
  });

  router.get(CITY_PATHS.nearest, async (request, response) => {
    const { language, ...position } = nearestCitySchema.parse(request.query);
    response.json(await getNearestCity(position, language));
  });
}
