import { getCountryCurrency, isCountryCode } from '@scanline-scout/common/countries.js';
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

function listRegionCountries(regionCode) {
  return (COUNTRIES_BY_REGION_CODE.get(regionCode) ?? [regionCode]).filter(isCountryCode);
}

function getRateCountry({ region_code: regionCode }) {
  return regionCode === 'US_CON' ? 'US' : regionCode;
}

/** A search result has no location. One shipping destination with the seller's currency tells it. */
function readSellerCountry(item, rates) {
  const countries = new Set(
    rates
      .map(getRateCountry)
      .filter((code) => isCountryCode(code) && getCountryCurrency(code) === item.listing_currency),
  );
  return item.location?.country_code ?? (countries.size === 1 ? [...countries][0] : null);
}

/** Returns the stated amounts of the narrowest shipping region that holds the seller's country. */
export function listDomesticAmounts(item) {
  const rates = readArray(item.shipping?.rates);
  const country = readSellerCountry(item, rates);
  if (!country || item.local_pickup_only === true) {
    return [];
  }
  const isContinentRate = ({ region_code: regionCode }) => {
    const countries = listRegionCountries(regionCode);
    return countries.length > 1 && countries.includes(country);
  };
  const domesticRates = [
    rates.filter((rate) => getRateCountry(rate) === country),
    rates.filter(isContinentRate),
    rates.filter((rate) => rate.region_code === EVERYWHERE_ELSE_CODE),
  ].find((candidates) => candidates.length > 0);
  return (domesticRates ?? [])
    .filter((rate) => rate.rate && !rate.carrier_calculated)
    .map((rate) => rate.rate);
}

export function readShipsTo(item) {
  const regionCodes = readArray(item.shipping?.rates).map((rate) => rate.region_code);
  const offersPickup = item.shipping?.local === true;
  if (item.local_pickup_only === true || (offersPickup && regionCodes.length === 0)) {
    return [];
  }
  if (regionCodes.includes(EVERYWHERE_ELSE_CODE)) {
    return [SHIPS_WORLDWIDE];
  }
  return buildShipsTo(regionCodes.flatMap(listRegionCountries));
}
