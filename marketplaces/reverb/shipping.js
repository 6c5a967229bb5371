import { isCountryCode } from '@scanline-scout/common/countries.js';
import { SHIPS_WORLDWIDE } from '@scanline-scout/common/enums.js';
import { readArray } from '../core/fields.js';
import { buildShipsTo, excludeCountries, REGIONS } from '../core/regions.js';

const EVERYWHERE_ELSE_CODE = 'XX';
const COUNTRIES_BY_REGION_CODE = new Map([
  ['US_CON', ['US']],
  ['US_AK', ['US']],
  ['US_HI', ['US']],
  ['US_PR', ['PR']],
  ['US_OTHER', ['AS', 'GU', 'MP', 'VI']],
  ['EUR_EU', REGIONS.europeanUnion],
  ['EUR_NON_EU', excludeCountries(REGIONS.europe, REGIONS.europeanUnion)],
  ['NORTH_AMERICA', REGIONS.northAmerica],
  ['SOUTH_AMERICA', REGIONS.southAmerica],
  ['ASIA', REGIONS.asia],
  ['AFRICA', REGIONS.africa],
  ['OCEANIA', REGIONS.oceania],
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
