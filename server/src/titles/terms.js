/** Fills in the defaults of a vocabulary entry. */
export function createMeaning({
  role,
  brand = null,
  type = null,
  defaultType = null,
  isCrt = false,
  isEra = false,
  isEverydayWord = false,
  makesComputers = false,
}) {
  return { role, brand, type, defaultType, isCrt, isEra, isEverydayWord, makesComputers };
}

export function hasRole(terms, role) {
  return terms.some((term) => term.role === role);
}

export function listBrands(terms) {
  return [...new Set(terms.map((term) => term.brand))].filter((brand) => brand !== null);
}

/** True for a term that can stand for a set: "TV", "CRT", "Trinitron" or a CRT's model number. */
export function isSetMention(term) {
  return (
    term.role === 'display' || (term.isCrt && term.role !== 'tube' && term.role !== 'accessory')
  );
}

export function isConnector(term) {
  return term.role === 'with' || term.role === 'and';
}

/** Returns the term `offset` positions from `index`, unless punctuation separates the two. */
export function getClauseNeighbor(terms, index, offset) {
  const neighbor = index + offset >= 0 ? terms[index + offset] : undefined;
  return neighbor?.clauseIndex === terms[index].clauseIndex ? neighbor : undefined;
}
