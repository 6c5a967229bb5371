import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import {
  MAX_NEAR_MATCH_COUNT,
  listNearQueries,
  parseModelQuery,
} from '@scanline-scout/common/modelSearch.js';
import sql, { empty, join } from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT } from '../http/pagination.js';
import { KNOWN_BRANDS } from '../titles/brands.js';
import { loadTitleReader } from '../titles/loadTitleReader.js';
import { getBrandKey } from '../titles/modelKey.js';
import { MODEL_COLUMNS, findModel } from './modelQueries.js';
import { IS_MODEL_LISTED, addSetSummaries, buildForSaleCount } from './modelSets.js';

const BRAND_KEY = sql`split_part(name_key, ' ', 1)`;
const NUMBER_KEY = sql`split_part(name_key, ' ', 2)`;
const SEARCH_KEY = sql`translate(name_key || '/' || lower(coalesce(tube_type, '')), 'o -', '0')`;

function buildWordCondition({ searchKey, brandNames, types }) {
  return sql`(
    strpos(${SEARCH_KEY}, ${searchKey}) > 0 OR ${BRAND_KEY} = ANY(${brandNames.map(getNameKey)})
    OR type = ANY(${types})
  )`;
}

/** A merged model's name also finds its survivor. */
function buildQueryCondition(query) {
  const isMatch = join(parseModelQuery(query, KNOWN_BRANDS).map(buildWordCondition), ' AND ');
  return sql`(
    ${isMatch} OR id IN (SELECT merged_into FROM models WHERE merged_into IS NOT NULL AND ${isMatch})
  )`;
}

function findModelsByWords(database, { query, type, brand, isConfirmed, page }, readContext) {
  const conditions = [
    IS_MODEL_LISTED,
    query && buildQueryCondition(query),
    type && sql`type = ${type}`,
    brand && sql`${BRAND_KEY} = ${getBrandKey(brand)}`,
    isConfirmed !== undefined && sql`is_confirmed = ${isConfirmed}`,
  ];
  const queryKey = getNameKey(query);
  const closenessOrder = sql`
    ${queryKey} IN (${NUMBER_KEY}, replace(name_key, ' ', '')) DESC,
    ${BRAND_KEY} = ${getBrandKey(query)} DESC,
    starts_with(${NUMBER_KEY}, ${queryKey}) OR starts_with(name_key, ${queryKey}) DESC,`;
  return queryRows(
    database,
    sql`
      SELECT ${MODEL_COLUMNS} FROM models WHERE ${join(conditions.filter(Boolean), ' AND ')}
      ORDER BY ${query ? closenessOrder : empty}
        ${isConfirmed === false ? sql`${buildForSaleCount(sql`models.id`, readContext)} DESC,` : empty}
        name_key
      LIMIT ${PAGE_QUERY_LIMIT} OFFSET ${(page - 1) * PAGE_SIZE}`,
  );
}

/** Finds the model in a query with extra words, such as a pasted listing title. */
async function findModelsByTitle(database, search, readContext) {
  const titleReader = await loadTitleReader(database);
  const modelId = titleReader.readTitle(search.query).model?.id;
  const model = modelId && (await findModel(database, modelId));
  if (!model) {
    return [];
  }
  const query = `${model.brand} ${model.modelNumber}`;
  const models = await findModelsByWords(database, { ...search, query }, readContext);
  return models.filter(({ id }) => id === model.id);
}

async function findNearMatches(database, search, readContext) {
  for (const query of listNearQueries(search.query)) {
    const models = await findModelsByWords(database, { ...search, query }, readContext);
    if (models.length > 0) {
      return models.slice(0, MAX_NEAR_MATCH_COUNT);
    }
  }
  return [];
}

/**
 * Returns one page of the models that match `search`, `{query, type, brand, isConfirmed, page}`,
 * closest names first. When none does, `nearMatches` holds those with a similar number.
 */
export async function searchModels(database, search, readContext) {
  const isFirstPage = search.page === 1;
  let models = await findModelsByWords(database, search, readContext);
  if (models.length === 0 && isFirstPage) {
    models = await findModelsByTitle(database, search, readContext);
  }
  const nearMatches =
    models.length === 0 && isFirstPage ? await findNearMatches(database, search, readContext) : [];
  return {
    items: await addSetSummaries(database, models.slice(0, PAGE_SIZE), readContext),
    nextPage: models.length > PAGE_SIZE ? String(search.page + 1) : null,
    nearMatches: await addSetSummaries(database, nearMatches, readContext),
  };
}
