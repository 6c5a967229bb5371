import { useConfig } from '../context/ConfigContext.js';
import { describeMarketplace } from '../utils/marketplaces.js';

/** Returns `{label, attribution, tone}` for the marketplace `name`. */
export function useMarketplace(name) {
  return describeMarketplace(name, useConfig()?.marketplaces);
}
