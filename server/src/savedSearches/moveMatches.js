import sql from 'sql-template-tag';

/** Points pending alerts at the set that survives a merge, unless a search matched both. */
export async function moveMatches(transaction, { fromSetId, toSetId }) {
  await transaction.query(
    sql`UPDATE alert_candidates SET set_id = ${toSetId} WHERE set_id = ${fromSetId}`,
  );
  // Joining each search lets the (search_id, set_id) index find the rows.
  await transaction.query(sql`
    UPDATE saved_search_matches AS matches SET set_id = ${toSetId}
    FROM saved_searches AS searches
    WHERE matches.search_id = searches.id AND matches.set_id = ${fromSetId} AND NOT EXISTS (
      SELECT FROM saved_search_matches WHERE search_id = searches.id AND set_id = ${toSetId}
    )`);
}
