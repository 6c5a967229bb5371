import { isCountryCode } from '@scanline-scout/common/countries.js';
import { SHIPS_WORLDWIDE } from '@scanline-scout/common/enums.js';
import { readArray } from '../core/fields.js';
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

const EVERYWHERE_ELSE_CODE = 'XX';
const COUNTRIES_BY_REGION_CODE = new Map([
  ['US_CON', ['US']],
  ['US_AK', ['US']],
  ['US_HI', ['US']],
  ['US_PR', ['PR']],
  ['US_OTHER', ['AS', 'GU', 'MP', 'VI']],
  ['EUR_EU', EUROPEAN_UNION],
  ['EUR_NON_EU', excludeCountries(EUROPE, EUROPEAN_UNION)],
  ['NORTH_AMERICA', NORTH_AMERICA],
  ['SOUTH_AMERICA', SOUTH_AMERICA],
  ['ASIA', ASIA],
  ['AFRICA', AFRICA],
  ['OCEANIA', OCEANIA],
]);

export function readShipsTo(item) {
  const regionCodes = readArray(item.shipping?.rates).map((rate) => rate.region_code);
  const offersPickup = item.shipping?.local === true;
  if (item.local_pickup_only === true || (offersPickup && regionCodes.length === 0)) {
    return [];
  }
  if (regionCodes.includes(EVERYWHERE_ELSE_CODE)) {
    return [SHIPS_WORLDWIDE];
  }
  const countryCodes = regionCodes.flatMap((code) => COUNTRIES_BY_REGION_CODE.get(code) ?? [code]);
  return buildShipsTo(countryCodes.filter(isCountryCode));
}
