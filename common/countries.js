import { countries } from 'countries-list';
import { foldText } from './text.js';

export const DEFAULT_COUNTRY = 'US';
export const COUNTRY_CODES = Object.keys(countries);
const COUNTRY_CODE_SET = new Set(COUNTRY_CODES);

const COUNTRIES_BY_ALIAS = new Map(
  Object.entries({
    US: ['us', 'usa', 'america', 'united states of america'],
    GB: [
      'uk',
      'gb',
      'britain',
      'great britain',
      'england',
      'scotland',
      'wales',
      'northern ireland',
    ],
    NL: ['holland'],
    AE: ['uae'],
    NZ: ['nz'],
  }).flatMap(([country, aliases]) => aliases.map((alias) => [alias, country])),
);

export function isCountryCode(code) {
  return COUNTRY_CODE_SET.has(code);
}

export function getCountryName(country) {
  return countries[country]?.name ?? country;
}

/** Returns the country that `text` names informally ("U.S.A.") or natively ("Österreich"). */
export function findCountryByAlias(text) {
  const name = foldText(text).replace(/\./g, '').trim();
  return (
    COUNTRIES_BY_ALIAS.get(name) ??
    COUNTRY_CODES.find((country) => foldText(countries[country].native) === name)
  );
}

export function getCountryCurrency(country) {
  return countries[country]?.currency[0] ?? 'USD';
}

/** These have country codes of their own, and use the ZIP codes and units of the United States. */
export const US_TERRITORIES = ['AS', 'GU', 'MP', 'PR', 'VI'];
