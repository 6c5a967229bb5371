import { DEFAULT_COUNTRY, getCountryCurrency } from '@scanline-scout/common/countries.js';
import { convertUnitsToCents } from '@scanline-scout/common/money.js';
import { getUnits } from './units.js';

const KM_PER_MI = getUnits(null, 'metric').unitsPerMile;
const DEFAULT_KEYWORD = 'crt';
const PLACEHOLDER = /\{(\w+)\}/g;
const EXCLUDED_WORD = /^-\D/;
// A word that only CRTs have, or a model number.
const CRT_TERM = /crt|[pb]vm|trinitron|tube|r(?:ö|oe?)hre|beeldbuis|cathod|tjock|[a-z]-?\d/i;

/** Other sites sell everything, so words such as "sony" get the `keyword` that the Feed implies. */
function listQueryWords(filters, keyword) {
  const { brands = [] } = filters;
  const query = [filters.modelName, filters.query].filter(Boolean).join(' ');
  const words = query.split(/[\s"“”″]+/).filter((word) => word && !EXCLUDED_WORD.test(word));
  if (brands.length === 1 && !query.toLowerCase().includes(brands[0].toLowerCase())) {
    words.unshift(brands[0]);
  }
  return words.some((word) => CRT_TERM.test(word)) ? words : [...words, keyword];
}

/** A site reads prices in the currency of its country, so bounds in another are left out. */
function getPriceValues({ priceMin, priceMax, currency }, localCurrency) {
  if (currency && currency !== localCurrency) {
    return {};
  }
  return {
    priceMin: priceMin && Math.floor(priceMin),
    priceMax: priceMax && Math.ceil(priceMax),
    priceMinCents: priceMin && convertUnitsToCents(priceMin, localCurrency),
    priceMaxCents: priceMax && convertUnitsToCents(priceMax, localCurrency),
  };
}

function getAreaValues({ postalCode, locality, lat, lng, radiusMi }, { radiusStepsKm }) {
  if (typeof radiusMi !== 'number') {
    return {};
  }
  const radiusKm = Math.round(radiusMi * KM_PER_MI);
  return {
    postalCode: postalCode?.replaceAll(' ', ''),
    place: postalCode ?? locality?.split(',')[0],
    lat,
    lng,
    radiusMi: Math.round(radiusMi),
    radiusKm: radiusStepsKm ? radiusStepsKm.find((step) => step >= radiusKm) : radiusKm,
  };
}

function buildUrl({ url, parts, openPriceBounds = {} }, values) {
  const getValue = (name) => values[name] ?? openPriceBounds[name];
  const usableParts = parts.filter((part) => {
    const names = Array.from(part.matchAll(PLACEHOLDER), ([, name]) => name);
    return (
      names.some((name) => values[name] != null) && names.every((name) => getValue(name) != null)
    );
  });
  return [url, ...usableParts]
    .join('')
    .replace(PLACEHOLDER, (_placeholder, name) => encodeURIComponent(getValue(name)));
}

/** Returns a `{name, url}` that repeats `filters` on each site of the server's `searchLinks`. */
export function buildSearchLinks({ sites, keywordsByCountry }, filters) {
  const country = filters.country ?? DEFAULT_COUNTRY;
  const words = listQueryWords(filters, keywordsByCountry[country] ?? DEFAULT_KEYWORD);
  const values = {
    query: words.join(' '),
    querySlug: words.join('-').toLowerCase(),
    ...getPriceValues(filters, getCountryCurrency(country)),
  };
  return sites
    .filter(({ countries }) => !countries || countries.includes(country))
    .map((site) => ({
      name: site.name,
      url: buildUrl(site, { ...values, ...getAreaValues(filters, site) }),
    }));
}
