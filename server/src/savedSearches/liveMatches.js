import sql from 'sql-template-tag';

/** Returns `FROM … WHERE …` for a search's new matches after `afterMatchId` that are still live. */
export function buildLiveMatchesSource({ searchId, afterMatchId, now }) {
  return sql`
    FROM saved_search_matches AS matches
    JOIN sets ON sets.id = (SELECT coalesce(merged_into, id) FROM sets WHERE id = matches.set_id)
    WHERE matches.search_id = ${searchId} AND matches.id > ${afterMatchId} AND matches.is_new
      AND sets.in_feed AND sets.ends_at > ${now} AND sets.status IN ('active', 'spotted')`;
}
