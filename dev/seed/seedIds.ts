import { v5 as createNameBasedUuid } from 'uuid';

/** The same `name` always gives the same id, so tests and bookmarks can address seeded rows. */
export function createSeedId(name: string): string {
  return createNameBasedUuid(name, createNameBasedUuid.URL);
}

export const SEED_MOSQUE_ID = createSeedId('Masjid an-Noor');
export const SEED_SCHOOL_ID = createSeedId('Noor Academy');

/** Aisha Mansour's latest fee charge. */
export const SEED_CHARGE_ID = createSeedId('latest charge');

/** East London, a short walk from the seeded home mosque. */
export const SEED_POSITION = { latitude: 51.5205, longitude: -0.0615 };
