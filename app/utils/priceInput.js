import {
  COUNTRY_CODES,
  getCountryCurrency,
  getCountryName,
} from '@scanline-scout/common/countries.js';
import {
  convertCentsToUnits,
  getCurrencyExponent,
  parseTypedPrice,
} from '@scanline-scout/common/money.js';

const SHARED_CURRENCY_REGIONS = {
  AUD: 'Australia',
  EUR: 'Euro area',
  GBP: 'United Kingdom',
  NZD: 'New Zealand',
  USD: 'United States',
};

export const FREE_PRICE_TEXT = 'Free';

export function describeCurrencyRegion(currency) {
  const countries = COUNTRY_CODES.filter((country) => getCountryCurrency(country) === currency);
  return SHARED_CURRENCY_REGIONS[currency] ?? countries.map(getCountryName).join(', ');
}

/** Returns the minor units of a typed amount or of "free", and null for any other text. */
export function parsePriceInput(text, currency) {
  return /^\s*free[\s.!]*$/i.test(text) ? 0 : parseTypedPrice(text, currency);
}

export function formatPriceInput(cents, currency) {
  if (cents == null) {
    return '';
  }
  const units = convertCentsToUnits(cents, currency);
  return units.toFixed(Number.isInteger(units) ? 0 : getCurrencyExponent(currency));
}
