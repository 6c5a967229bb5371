const MARKETPLACE_TONES = ['accent', 'warning', 'neutral', 'success'];
const UNKNOWN_MARKETPLACE = { label: 'Marketplace', attribution: null, tone: 'neutral' };

/** Looks `name` up in the server's `marketplaces`, so that adding one needs no app release. */
export function describeMarketplace(name, marketplaces = []) {
  const index = marketplaces.findIndex((marketplace) => marketplace.name === name);
  if (index === -1) {
    return UNKNOWN_MARKETPLACE;
  }
  return { ...marketplaces[index], tone: MARKETPLACE_TONES[index % MARKETPLACE_TONES.length] };
}
