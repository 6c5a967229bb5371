import { getCountryName } from '@scanline-scout/common/countries.js';
import { SHIPS_WORLDWIDE } from '@scanline-scout/common/enums.js';

const MAX_NAMED_COUNTRY_COUNT = 3;

export function formatLocality({ locality, country }) {
  return locality || (country ? getCountryName(country) : 'Location not given');
}

function formatCountryList(countries, viewerCountry) {
  const names = [
    ...countries.filter((country) => country === viewerCountry),
    ...countries.filter((country) => country !== viewerCountry),
  ].map(getCountryName);
  const list = names.slice(0, MAX_NAMED_COUNTRY_COUNT).join(', ');
  const remainingCount = names.length - MAX_NAMED_COUNTRY_COUNT;
  return remainingCount > 0 ? `${list} and ${remainingCount} more` : list;
}

/**
 * Describes `shipsTo` (null when unknown, empty for pickup only) to a viewer in `viewerCountry`.
 * Returns `{tag, description, shipsToViewer}`; `tag` is the short form for cards, or null.
 */
export function describeShipping(shipsTo, viewerCountry) {
  if (shipsTo == null) {
    return { tag: null, description: 'Shipping not stated', shipsToViewer: false };
  }
  if (shipsTo.length === 0) {
    return { tag: 'Pickup', description: 'Pickup only', shipsToViewer: false };
  }
  if (shipsTo.includes(SHIPS_WORLDWIDE)) {
    return { tag: 'Ships', description: 'Ships worldwide', shipsToViewer: true };
  }
  const shipsToViewer = shipsTo.includes(viewerCountry);
  return {
    tag: shipsToViewer ? 'Ships' : null,
    description: `Ships to ${formatCountryList(shipsTo, viewerCountry)}`,
    shipsToViewer,
  };
}
