import {
  CALCULATION_METHODS,
  type CalculationMethodName,
  type CalculationSettings,
} from '../prayer/prayerTypes';

const COUNTRY_CODES_BY_METHOD: Partial<Record<CalculationMethodName, string[]>> = {
  MoonsightingCommittee: ['GB'],
  NorthAmerica: ['US', 'CA'],
  Egyptian: ['EG', 'SD', 'SS', 'LY', 'SY', 'LB'],
  Karachi: ['PK', 'IN', 'BD', 'AF', 'NP', 'LK'],
  UmmAlQura: ['SA', 'YE'],
  Dubai: ['AE'],
  Kuwait: ['KW'],
  Qatar: ['QA'],
  Singapore: ['SG', 'ID', 'BN'],
  Malaysia: ['MY'],
  Tehran: ['IR'],
  Turkey: ['TR'],
};

const HANAFI_ASR_COUNTRY_CODES = ['PK', 'IN', 'BD', 'AF', 'NP', 'UZ', 'KZ', 'KG', 'TJ', 'TM'];

/** The customary settings for an ISO 3166-1 alpha-2 `countryCode`, until an admin chooses. */
export function getCountryCalculation(countryCode: string): CalculationSettings {
  const method = CALCULATION_METHODS.find(name =>
    COUNTRY_CODES_BY_METHOD[name]?.includes(countryCode),
  );
  return {
    method: method ?? 'MuslimWorldLeague',
    asrSchool: HANAFI_ASR_COUNTRY_CODES.includes(countryCode) ? 'hanafi' : 'standard',
  };
}
