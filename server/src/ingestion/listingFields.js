import { isCountryCode } from '@scanline-scout/common/countries.js';
import { SHIPS_WORLDWIDE } from '@scanline-scout/common/enums.js';
import { collapseWhitespace, removeUnstorableCharacters } from '@scanline-scout/common/text.js';

// Each parser takes any value from an adapter, and returns a storable value or null.
// They are plain functions because a joi schema would take most of a large run's time.

const MAX_ID_LENGTH = 200;
const MAX_URL_LENGTH = 2048;
const MAX_PLACE_NAME_LENGTH = 100;
const MAX_BID_COUNT = 1_000_000;
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);
const WEB_PROTOCOLS = ['http:', 'https:'];
const STATES = ['live', 'sold', 'ended'];

export function parseText(value, maxLength) {
  if (typeof value !== 'string') {
    return null;
  }
  const text = collapseWhitespace(removeUnstorableCharacters(value));
  // Truncation can split a surrogate pair.
  return text.length > maxLength
    ? removeUnstorableCharacters(text.slice(0, maxLength)).trimEnd()
    : text || null;
}

export function parseExternalId(value) {
  if (Number.isSafeInteger(value)) {
    return String(value);
  }
  const externalId = typeof value === 'string' ? removeUnstorableCharacters(value).trim() : '';
  return externalId !== '' && externalId.length <= MAX_ID_LENGTH ? externalId : null;
}

export function parseWebUrl(value) {
  const url = typeof value === 'string' ? URL.parse(value) : null;
  const isValid = url && WEB_PROTOCOLS.includes(url.protocol) && url.href.length <= MAX_URL_LENGTH;
  return isValid ? url.href : null;
}

export function parseTimestamp(value) {
  const date = typeof value === 'string' || value instanceof Date ? new Date(value) : null;
  return date && date.getTime() > 0 && date.getTime() < MAX_TIMESTAMP_MS ? date : null;
}

function normalizeCode(value) {
  return typeof value === 'string' ? value.trim().toUpperCase() : '';
}

export function parseCurrency(value) {
  const currency = normalizeCode(value);
  return /^[A-Z]{3}$/.test(currency) ? currency : null;
}

function parseCountry(value) {
  const country = normalizeCode(value);
  return isCountryCode(country) ? country : null;
}

export function parseBidCount(value) {
  return Number.isInteger(value) && value >= 0 && value <= MAX_BID_COUNT ? value : null;
}

export function parseState(value) {
  return STATES.includes(value) ? value : null;
}

export function parseShipsTo(value) {
  if (!Array.isArray(value)) {
    return null;
  }
  if (value.includes(SHIPS_WORLDWIDE)) {
    return [SHIPS_WORLDWIDE];
  }
  const countries = [...new Set(value.map(parseCountry).filter(Boolean))];
  // An empty array means pickup only, which a list of unreadable codes does not.
  return countries.length === 0 && value.length > 0 ? null : countries;
}

export function parseLocation(value) {
  const location = {
    country: parseCountry(value?.country),
    postalCode: parseText(value?.postalCode, MAX_PLACE_NAME_LENGTH),
    city: parseText(value?.city, MAX_PLACE_NAME_LENGTH),
    region: parseText(value?.region, MAX_PLACE_NAME_LENGTH),
    lat: Number.isFinite(value?.lat) ? value.lat : null,
    lng: Number.isFinite(value?.lng) ? value.lng : null,
  };
  return Object.values(location).some((part) => part !== null) ? location : null;
}
