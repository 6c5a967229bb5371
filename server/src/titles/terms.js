/** Gives every meaning the same properties, which keeps property access on terms fast. */
export function createMeaning({
  role,
  brand = null,
  type = null,
  defaultType = null,
  isCrt = false,
  isEra = false,
}) {
  return { role, brand, type, defaultType, isCrt, isEra };
}

export function hasRole(terms, role) {
  return terms.some((term) => term.role === role);
}

export function listBrands(terms) {
  const brands = [];
  for (const { brand } of terms) {
    if (brand !== null && !brands.includes(brand)) {
      brands.push(brand);
    }
  }
  return brands;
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
