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

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY'];
const SHARED_CURRENCY_REGIONS = {
  AUD: 'Australia',
  EUR: 'Euro area',
  GBP: 'United Kingdom',
  NZD: 'New Zealand',
  USD: 'United States',
};
// The first currency of a symbol applies unless one of the others is already selected.
const CURRENCIES_BY_SYMBOL = {
  $: ['USD', 'ARS', 'AUD', 'BRL', 'CAD', 'CLP', 'COP', 'HKD', 'MXN', 'NZD', 'SGD', 'TWD'],
  US$: ['USD'],
  C$: ['CAD'],
  CA$: ['CAD'],
  A$: ['AUD'],
  AU$: ['AUD'],
  NZ$: ['NZD'],
  HK$: ['HKD'],
  NT$: ['TWD'],
  R$: ['BRL'],
  '€': ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
  '₩': ['KRW'],
  '₹': ['INR'],
};

export const FREE_PRICE_TEXT = 'Free';

export const CURRENCIES = [
  ...new Set([...COMMON_CURRENCIES, ...COUNTRY_CODES.map(getCountryCurrency).sort()]),
];

export function describeCurrencyRegion(currency) {
  const countries = COUNTRY_CODES.filter((country) => getCountryCurrency(country) === currency);
  return SHARED_CURRENCY_REGIONS[currency] ?? countries.map(getCountryName).join(', ');
}

/** Returns the currency that a typed price names by symbol or code, else `selectedCurrency`. */
export function detectCurrency(text, selectedCurrency) {
  const symbolOrCode = text.toUpperCase().replace(/[\d\s.,'’-]/g, '');
  if (CURRENCIES.includes(symbolOrCode)) {
    return symbolOrCode;
  }
  const candidates = CURRENCIES_BY_SYMBOL[symbolOrCode] ?? [selectedCurrency];
  return candidates.includes(selectedCurrency) ? selectedCurrency : candidates[0];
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
