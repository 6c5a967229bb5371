const LABELS = {
  ebay: 'eBay',
  reverb: 'Reverb',
  gsa: 'GSA Auctions',
  trashnothing: 'Trash Nothing',
};
const SHOP_LABELS = { 'tube-depot': 'Tube Depot', 'phosphor-works': 'Phosphor Works' };

export const STAND_IN_NAMES = Object.keys(LABELS);
/** The dev server has two shops besides the marketplaces. */
export const SAMPLE_MARKETPLACE_NAMES = [...STAND_IN_NAMES, ...Object.keys(SHOP_LABELS)];

/** An adapter that answers with what `getAnswer()` gives: `{listings, complete?}` or `{fail}`. */
export function createStandInMarketplace(name, getAnswer) {
  const label = LABELS[name] ?? SHOP_LABELS[name] ?? name;
  return {
    name,
    label,
    attribution: `Listing data from ${label}.`,
    dailyQuota: 5000,
    ...(name in SHOP_LABELS && { intervalMinutes: 60, keepsEndedListings: true }),
    async fetchListings() {
      const { listings, complete = true, fail = false } = await getAnswer();
      if (fail) {
        throw new Error(`Stand-in marketplace "${name}" is configured to fail`);
      }
      return complete ? listings : { listings, complete };
    },
  };
}
