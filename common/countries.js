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
