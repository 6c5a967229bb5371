import { countries } from 'countries-list';

export const DEFAULT_COUNTRY = 'US';
export const COUNTRY_CODES = Object.keys(countries);
const COUNTRY_CODE_SET = new Set(COUNTRY_CODES);

export function isCountryCode(code) {
  return COUNTRY_CODE_SET.has(code);
}

export function getCountryName(country) {
  return countries[country]?.name ?? country;
}

export function getCountryCurrency(country) {
  return countries[country]?.currency[0] ?? 'USD';
}

/** These have country codes of their own, and use the ZIP codes and units of the United States. */
export const US_TERRITORIES = ['AS', 'GU', 'MP', 'PR', 'VI'];
