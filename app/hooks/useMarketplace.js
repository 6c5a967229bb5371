import { describeMarketplace } from '../utils/marketplaces.js';
import { useConfig } from './useConfig.js';

/** Returns `{label, attribution, tone}` for the marketplace `name`. */
export function useMarketplace(name) {
  return describeMarketplace(name, useConfig()?.marketplaces);
}
