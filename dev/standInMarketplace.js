const LABELS = {
  ebay: 'eBay',
  reverb: 'Reverb',
  gsa: 'GSA Auctions',
  trashnothing: 'Trash Nothing',
};

export const STAND_IN_NAMES = Object.keys(LABELS);

/** An adapter that answers with what `getAnswer()` gives: `{listings, complete?}` or `{fail}`. */
export function createStandInMarketplace(name, getAnswer) {
  const label = LABELS[name] ?? name;
  return {
    name,
    label,
    attribution: `Listing data from ${label}.`,
    dailyQuota: 5000,
    async fetchListings() {
      const { listings, complete = true, fail = false } = await getAnswer();
      if (fail) {
        throw new Error(`Stand-in marketplace "${name}" is configured to fail`);
      }
      return complete ? listings : { listings, complete };
    },
  };
}
