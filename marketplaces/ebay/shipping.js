import { COUNTRY_CODES, isCountryCode } from '@scanline-scout/common/countries.js';
import { SHIPS_WORLDWIDE } from '@scanline-scout/common/enums.js';
import { getCountryCode } from 'countries-list';
import { readArray, readText } from '../core/fields.js';
import {
  AFRICA,
  ASIA,
  buildShipsTo,
  EUROPE,
  EUROPEAN_UNION,
  excludeCountries,
  NORTH_AMERICA,
  OCEANIA,
  SOUTH_AMERICA,
} from '../core/regions.js';

const MIDDLE_EAST = 'AE BH IL IQ JO KW LB OM QA SA TR YE'.split(' ');
const SOUTHEAST_ASIA = 'BN HK ID KH LA MO MY PH SG TH TW VN'.split(' ');
const EBAY_NORTH_AMERICA = 'BM CA GL MX PM US'.split(' ');

// The API names these regions without listing their countries.
const COUNTRIES_BY_WORLD_REGION = new Map([
  ['AFRICA', AFRICA],
  ['AMERICAS', [...NORTH_AMERICA, ...SOUTH_AMERICA]],
  ['ASIA', excludeCountries(ASIA, [...MIDDLE_EAST, ...SOUTHEAST_ASIA, ...EUROPEAN_UNION])],
  ['AUSTRALIA', ['AU']],
  ['CENTRAL_AMERICA_AND_CARIBBEAN', excludeCountries(NORTH_AMERICA, EBAY_NORTH_AMERICA)],
  ['CHANNEL_ISLANDS', ['GG', 'JE']],
  ['EUROPE', EUROPE],
  ['EUROPEAN_UNION', EUROPEAN_UNION],
  ['GREATER_CHINA', ['CN', 'HK', 'MO', 'TW']],
  ['MIDDLE_EAST', MIDDLE_EAST],
  ['NORTH_AMERICA', EBAY_NORTH_AMERICA],
  ['OCEANIA', OCEANIA],
  ['SOUTH_AMERICA', SOUTH_AMERICA],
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
