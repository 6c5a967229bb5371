import sql from 'sql-template-tag';
import { readSets } from '../sets/setQueries.js';

/**
 * Joins, as `sets`, the set that `setIdColumn` refers to after any merges. OFFSET 0 keeps it a lookup
 * by key, even when a burst of rows has outdated the planner's statistics.
 */
export function buildSurvivingSetJoin(setIdColumn) {
  return sql`
    LEFT JOIN LATERAL (
      SELECT * FROM sets
      WHERE id = (SELECT coalesce(merged_into, id) FROM sets WHERE id = ${setIdColumn})
      OFFSET 0
    ) AS sets ON true`;
}

/** True for a row of `sets` that a collector can still go and get. */
export function buildAvailableCondition(now) {
  return sql`(sets.in_feed AND sets.available_until > ${now})`;
}

/** Adds to each of `rows` the `set` of its `setId`, or null when that is hidden or private. */
export async function attachSets(database, rows, now) {
  const setIds = [...new Set(rows.flatMap((row) => row.setId ?? []))];
  const sets = setIds.length > 0 ? await readSets(database, setIds, { now, photoCount: 1 }) : [];
  const setsById = new Map(sets.map((set) => [set.id, set]));
  return rows.map((row) => ({ ...row, set: setsById.get(row.setId) ?? null }));
}
