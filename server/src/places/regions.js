import { getPlaceKey } from './placeNames.js';

// GeoNames numbers these regions, but addresses abbreviate them. US regions come abbreviated.
const ABBREVIATION_BY_GEONAMES_CODE = {
  'AU.01': 'ACT',
  'AU.02': 'NSW',
  'AU.03': 'NT',
  'AU.04': 'QLD',
  'AU.05': 'SA',
  'AU.06': 'TAS',
  'AU.07': 'VIC',
  'AU.08': 'WA',
  'CA.01': 'AB',
  'CA.02': 'BC',
  'CA.03': 'MB',
  'CA.04': 'NB',
  'CA.05': 'NL',
  'CA.07': 'NS',
  'CA.08': 'ON',
  'CA.09': 'PE',
  'CA.10': 'QC',
  'CA.11': 'SK',
  'CA.12': 'YT',
  'CA.13': 'NT',
  'CA.14': 'NU',
};
const COUNTRIES_WITH_STANDARD_REGIONS = ['AU', 'CA', 'US'];

export function getRegionAbbreviation(country, geonamesCode) {
  return country === 'US'
    ? geonamesCode
    : ABBREVIATION_BY_GEONAMES_CODE[`${country}.${geonamesCode}`];
}

/** False where sellers write counties or local spellings that the town table does not hold. */
export function hasStandardRegions(country) {
  return COUNTRIES_WITH_STANDARD_REGIONS.includes(country);
}

export function isTownInRegion(town, region) {
  const regionKey = getPlaceKey(region);
  return [town.region, town.regionName].some((name) => name && getPlaceKey(name) === regionKey);
}
