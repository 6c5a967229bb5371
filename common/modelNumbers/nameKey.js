import { foldText } from '../text.js';

/**
 * Returns the identity of a brand or model number: "PVM 20M2U" and "pvm-20m2u" share one key.
 * A plus sign is kept, because "FE950+" and "FE950" are different models.
 */
export function getNameKey(name) {
  return foldText(name).replace(/[^\p{L}\p{N}+]/gu, '');
}
