import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import {
  MAX_NEAR_MATCH_COUNT,
  getSearchKey,
  listNearQueries,
  parseModelQuery,
  splitModelName,
} from '@scanline-scout/common/modelSearch.js';

/** Prepares `models` for `searchCatalog`. */
export function createCatalogIndex(models, brands) {
  const entries = models.map((model) => {
    const brandKey = getNameKey(model.brand);
    const numberKey = getNameKey(model.modelNumber);
    const names = [numberKey, ...model.mergedNumbers].map((number) => brandKey + number);
    const searchKey = [...names, model.tubeType ?? ''].map(getSearchKey).join('/');
    return { model, brandKey, numberKey, searchKey, nameKey: `${brandKey} ${numberKey}` };
  });
  entries.sort((first, second) => (first.nameKey < second.nameKey ? -1 : 1));
  return { entries, brands };
}

function matchesWord({ model, searchKey }, word) {
  return (
    searchKey.includes(word.searchKey) ||
    word.brandNames.includes(model.brand) ||
    word.types.includes(model.type)
  );
}

function findModels({ entries, brands }, { query, ...filters }) {
  const words = parseModelQuery(query, brands);
  const activeFilters = Object.entries(filters).filter(([, value]) => value != null);
  const matches = entries.filter(
    (entry) =>
      words.every((word) => matchesWord(entry, word)) &&
      activeFilters.every(([field, value]) => entry.model[field] === value),
  );

  const queryKey = getNameKey(query);
  const typedName = splitModelName(query, brands);
  const closenessTests = [
    ({ brandKey, numberKey }) => queryKey === numberKey || queryKey === brandKey + numberKey,
    ({ model }) => model.brand === typedName.brand && typedName.modelNumber === '',
    ({ brandKey, numberKey }) => numberKey.startsWith(queryKey) || brandKey.startsWith(queryKey),
    () => true,
  ];
  const rankedMatches = new Set(closenessTests.flatMap((test) => matches.filter(test)));
  return [...rankedMatches].map(({ model }) => model);
}

/** Answers as `GET /models` does, without photos and counts. */
export function searchCatalog(index, { page = 1, ...search }) {
  const models = findModels(index, search);
  const nearQueries = models.length === 0 ? listNearQueries(search.query) : [];
  const nearMatches = nearQueries.reduce(
    (matches, query) => (matches.length > 0 ? matches : findModels(index, { ...search, query })),
    [],
  );
  return {
    items: models.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    nextPage: models.length > page * PAGE_SIZE ? page + 1 : null,
    nearMatches: nearMatches.slice(0, MAX_NEAR_MATCH_COUNT),
  };
}
