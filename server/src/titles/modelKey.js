import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import { normalizeBrand } from './brands.js';

export function getBrandKey(brand) {
  return getNameKey(normalizeBrand(brand));
}

/** Returns the value of `models.name_key`. */
export function getModelKey({ brand, modelNumber }) {
  return `${getBrandKey(brand)} ${getNameKey(modelNumber)}`;
}
