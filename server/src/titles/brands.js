import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import { BRAND_GROUPS } from './vocabulary/brands.js';

/** Every brand of the vocabulary, as `{name, spellings, type, monitorType, isEra}`. */
export const KNOWN_BRANDS = BRAND_GROUPS.flatMap(({ names, ...traits }) =>
  names.split(',').map((entry) => {
    const spellings = entry.split('=').map((spelling) => spelling.trim());
    return { name: spellings[0], spellings, ...traits };
  }),
);

const BRANDS_BY_KEY = new Map(
  KNOWN_BRANDS.flatMap((brand) => brand.spellings.map((spelling) => [getNameKey(spelling), brand])),
);

/** Returns the usual spelling of a known brand ("hewlett-packard" gives "HP"), or else `brand`. */
export function normalizeBrand(brand) {
  return BRANDS_BY_KEY.get(getNameKey(brand))?.name ?? brand;
}
