import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { buildSearchTokens } from './searchText.js';

/** Rebuilds `search_tokens`. Call it after changing the title, brand or model of `setIds`. */
export async function refreshSearchTokens(database, setIds) {
  const sets = await queryRows(
    database,
    sql`
      SELECT sets.id, sets.title, sets.brand, models.model_number AS "modelNumber"
      FROM sets LEFT JOIN models ON models.id = sets.model_id
      WHERE sets.id = ANY(${setIds}::bigint[])`,
  );
  await database.query(sql`
    UPDATE sets SET search_tokens = input.tokens::tsvector
    FROM unnest(${sets.map((set) => set.id)}::bigint[], ${sets.map(buildSearchTokens)}::text[])
      AS input(id, tokens)
    WHERE sets.id = input.id AND sets.search_tokens <> input.tokens::tsvector`);
}
