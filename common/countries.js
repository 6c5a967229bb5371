import { countries } from 'countries-list';

export const DEFAULT_COUNTRY = 'US';
export const COUNTRY_CODES = Object.keys(countries);

export function isCountryCode(code) {
  return COUNTRY_CODES.includes(code);
}

export function getCountryName(country) {
  return countries[country]?.name ?? country;
}

export function getCountryCurrency(country) {
  return countries[country]?.currency[0] ?? 'USD';
}
