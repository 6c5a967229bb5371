/** Joins a vocabulary `meaning` with a position in a title. `markModelNumbers` sets `schemeMatch`. */
export function createTerm(meaning, { text, separator, clauseIndex, sizeIn }) {
  return {
    text,
    separator,
    clauseIndex,
    sizeIn,
    role: meaning.role,
    brand: meaning.brand ?? null,
    type: meaning.type ?? null,
    defaultType: meaning.defaultType ?? null,
    isCrt: meaning.isCrt ?? false,
    isEra: meaning.isEra ?? false,
    isEverydayWord: meaning.isEverydayWord ?? false,
    makesComputers: meaning.makesComputers ?? false,
    schemeMatch: null,
  };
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
