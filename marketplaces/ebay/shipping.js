import { COUNTRY_CODES, isCountryCode } from '@scanline-scout/common/countries.js';
import { SHIPS_WORLDWIDE } from '@scanline-scout/common/enums.js';
import { getCountryCode } from 'countries-list';
import { readArray, readText } from '../core/fields.js';
import { buildShipsTo, excludeCountries, REGIONS } from '../core/regions.js';

const MIDDLE_EAST = 'AE BH IL IQ JO KW LB OM QA SA TR YE'.split(' ');
const SOUTHEAST_ASIA = 'BN HK ID KH LA MO MY PH SG TH TW VN'.split(' ');
const EBAY_NORTH_AMERICA = 'BM CA GL MX PM US'.split(' ');

// The API names these regions without listing their countries.
const COUNTRIES_BY_WORLD_REGION = new Map([
  ['AFRICA', REGIONS.africa],
  ['AMERICAS', [...REGIONS.northAmerica, ...REGIONS.southAmerica]],
  [
    'ASIA',
    excludeCountries(REGIONS.asia, [...MIDDLE_EAST, ...SOUTHEAST_ASIA, ...REGIONS.europeanUnion]),
  ],
  ['AUSTRALIA', ['AU']],
  ['CENTRAL_AMERICA_AND_CARIBBEAN', excludeCountries(REGIONS.northAmerica, EBAY_NORTH_AMERICA)],
  ['CHANNEL_ISLANDS', ['GG', 'JE']],
  ['EUROPE', REGIONS.europe],
  ['EUROPEAN_UNION', REGIONS.europeanUnion],
  ['GREATER_CHINA', ['CN', 'HK', 'MO', 'TW']],
  ['MIDDLE_EAST', MIDDLE_EAST],
  ['NORTH_AMERICA', EBAY_NORTH_AMERICA],
  ['OCEANIA', REGIONS.oceania],
  ['SOUTH_AMERICA', REGIONS.southAmerica],
  ['SOUTHEAST_ASIA', SOUTHEAST_ASIA],
]);

function listRegionCountries({ regionType, regionId, regionName }) {
  switch (regionType) {
    case 'WORLDWIDE':
      return COUNTRY_CODES;
    case 'WORLD_REGION':
      return COUNTRIES_BY_WORLD_REGION.get(regionId) ?? [];
    case 'COUNTRY':
      // Older responses have a `regionName` only.
      return [regionId ?? getCountryCode(readText(regionName) ?? '')].filter(isCountryCode);
    default:
      // STATE_OR_PROVINCE and COUNTRY_REGION are parts of a country: there "CA" is California.
      return [];
  }
}

function readShipToLocations(shipToLocations) {
  const includedRegions = readArray(shipToLocations?.regionIncluded);
  const excludedCodes = readArray(shipToLocations?.regionExcluded).flatMap(listRegionCountries);
  const isWorldwide = includedRegions.some(({ regionType }) => regionType === 'WORLDWIDE');
  if (isWorldwide && excludedCodes.length === 0) {
    return [SHIPS_WORLDWIDE];
  }
  const includedCodes = includedRegions.flatMap(listRegionCountries);
  return buildShipsTo(excludeCountries(includedCodes, excludedCodes));
}

/** Only getItem has `deliveryOptions`. A search summary that ships is taken to reach `siteCountry`. */
export function readShipsTo(item, siteCountry) {
  const deliveryOptions = readArray(item.estimatedAvailabilities).flatMap((availability) =>
    readArray(availability.deliveryOptions),
  );
  if (deliveryOptions.includes('SHIP_TO_HOME')) {
    return readShipToLocations(item.shipToLocations);
  }
  // A pickup-only item still lists `shipToLocations`, so they are ignored here.
  if (deliveryOptions.includes('SELLER_ARRANGED_LOCAL_PICKUP')) {
    return [];
  }
  if (readArray(item.shippingOptions).length > 0) {
    return [siteCountry];
  }
  return readArray(item.pickupOptions).length > 0 ? [] : null;
}
