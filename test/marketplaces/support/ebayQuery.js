/** Applies eBay's documented query rules to `title`: a space means AND, and "(a, b)" means OR. */
export function matchesEbayQuery(title, query) {
  const titleWords = new Set(title.toLowerCase().match(/[\p{L}\d]+/gu));
  const terms = query.match(/\([^)]*\)|\S+/g) ?? [];
  return terms.every((term) => term.match(/[^(),\s]+/g).some((word) => titleWords.has(word)));
}

/** The category where a seller most likely lists each type, leaving out the vintage ones. */
const CATEGORY_IDS_BY_TYPE = {
  tv: '11071',
  broadcast: '21517',
  computer: '80053',
  arcade: '13718',
  other: '48635',
};

export function isFoundBySearches(searches, { title, type }) {
  return searches.some(
    ({ categoryId, query }) =>
      categoryId === CATEGORY_IDS_BY_TYPE[type] && matchesEbayQuery(title, query),
  );
}
