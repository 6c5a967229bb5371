import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import sql, { join } from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT } from '../http/pagination.js';
import { loadTitleReader } from '../titles/loadTitleReader.js';
import { getNameKey } from '../titles/nameKey.js';
import { MODEL_COLUMNS, findModel } from './modelQueries.js';

const MAX_QUERY_WORD_COUNT = 12;

const NUMBER_KEY = sql`split_part(name_key, ' ', 2)`;

/** Model plates make the letter O and the digit 0 look alike, so search treats them as equal. */
function buildWordCondition(word) {
  return sql`strpos(
    translate(name_key || '/' || lower(coalesce(tube_type, '')), 'o ', '0'),
    ${word.replaceAll('o', '0')}
  ) > 0`;
}

function findRowsByWords(database, { query, page }) {
  const words = query.split(' ').map(getNameKey).slice(0, MAX_QUERY_WORD_COUNT);
  const queryKey = getNameKey(query);
  return queryRows(
    database,
    sql`
      SELECT ${MODEL_COLUMNS} FROM models
      WHERE removed_at IS NULL AND ${join(words.map(buildWordCondition), ' AND ')}
      ORDER BY ${queryKey} IN (${NUMBER_KEY}, replace(name_key, ' ', '')) DESC,
        starts_with(${NUMBER_KEY}, ${queryKey}) OR starts_with(name_key, ${queryKey}) DESC, name_key
      LIMIT ${PAGE_QUERY_LIMIT} OFFSET ${(page - 1) * PAGE_SIZE}`,
  );
}

/** Finds the model in a query with extra words, such as a pasted listing title. */
async function findRowsByTitle(database, query) {
  const titleReader = await loadTitleReader(database);
  const modelId = titleReader.readTitle(query).model?.id;
  const model = modelId && (await findModel(database, modelId));
  return model ? [model] : [];
}

/** Returns one page of the models that contain every word of `query`, closest names first. */
export async function searchModels(database, { query, page }) {
  const rows = await findRowsByWords(database, { query, page });
  if (rows.length === 0 && page === 1) {
    return { items: await findRowsByTitle(database, query), nextPage: null };
  }
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextPage: rows.length > PAGE_SIZE ? String(page + 1) : null,
  };
}
