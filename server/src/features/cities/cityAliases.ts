/** Other names in common use, by country code and the name in the GeoNames list. */
export const CITY_ALIASES: Record<string, string[]> = {
  'SA:Mecca': ['Makkah', 'Makka'],
  'SA:Medina': ['Madinah', 'Madina', 'Al Madinah'],
  'SA:Jeddah': ['Jiddah'],
  'IL:Jerusalem': ['Al Quds'],
  'EG:Cairo': ['Al Qahirah'],
  'AE:Abu Dhabi': ['أبو ظبي'],
  'SY:Damascus': ['Dimashq'],
  'DZ:Algiers': ['Alger'],
  'DE:Köln': ['Cologne'],
  'DE:Munich': ['München'],
  'AT:Vienna': ['Wien'],
  'BE:Brussels': ['Bruxelles', 'Brussel'],
  'NL:The Hague': ['Den Haag'],
  'IN:Mumbai': ['Bombay'],
  'IN:Bengaluru': ['Bangalore'],
  'BD:Chittagong': ['Chattogram'],
};
