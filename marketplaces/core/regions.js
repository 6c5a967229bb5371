import { COUNTRY_CODES } from '@scanline-scout/common/countries.js';
import { countries } from 'countries-list';

const EUROPEAN_UNION =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' ');

function listContinentCountries(continentCode) {
  return COUNTRY_CODES.filter((code) => {
    const { continent, continents = [continent] } = countries[code];
    return continents.includes(continentCode);
  });
}

export function excludeCountries(countryCodes, excludedCodes) {
  return countryCodes.filter((code) => !excludedCodes.includes(code));
}

/** Returns sorted, unique codes. No code means unknown (null), since `[]` means pickup only. */
export function buildShipsTo(countryCodes) {
  return countryCodes.length > 0 ? [...new Set(countryCodes)].sort() : null;
}

export const REGIONS = {
  africa: listContinentCountries('AF'),
  asia: listContinentCountries('AS'),
  europe: listContinentCountries('EU'),
  europeanUnion: EUROPEAN_UNION,
  northAmerica: listContinentCountries('NA'),
  oceania: listContinentCountries('OC'),
  southAmerica: listContinentCountries('SA'),
};
