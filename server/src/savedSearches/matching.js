import { DAY_MS } from '@scanline-scout/common/durations.js';
import sql, { join } from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { runInTransaction } from '../database/transaction.js';
import { buildFilterCondition, getPriceRange } from '../feed/filterConditions.js';

const CANDIDATE_BATCH_SIZE = 2000;
const SEARCH_BATCH_SIZE = 100;
const MATCH_RETENTION_MS = 30 * DAY_MS;

const MATCHING_LOCK_KEY = sql`hashtext('saved-search-matching')`;
const CANDIDATE_SETS = sql`
  SELECT sets.*, (previous ->> 'price_cents')::integer AS previous_price_cents
  FROM set_changes AS candidates JOIN sets ON sets.id = candidates.set_id`;

/** A price drop is a new match only when the earlier price was above the search's maximum. */
function buildMatchSelect({ id, filters, origin }, candidateSets) {
  const { maxCents } = getPriceRange(filters);
  return sql`
    SELECT ${id}::bigint, sets.id, ${maxCents}::bigint FROM ${candidateSets} AS sets
    WHERE ${buildFilterCondition(filters, origin)}
      AND (previous_price_cents IS NULL OR previous_price_cents > ${maxCents})`;
}

async function insertMatches(transaction, searches, { candidateSets, isNew, now }) {
  const selects = searches.map((search) => buildMatchSelect(search, candidateSets));
  await transaction.query(sql`
    INSERT INTO saved_search_matches (search_id, set_id, max_price_cents, is_new, matched_at)
    SELECT matches.*, ${isNew}, ${now} FROM (${join(selects, ' UNION ALL ')}) AS matches
    ON CONFLICT DO NOTHING`);
}

/** Clears a search's matches. Queued sets are already in the Feed, so they are recorded as not new. */
export async function resetMatches(transaction, search, now) {
  await transaction.query(sql`SELECT pg_advisory_xact_lock_shared(${MATCHING_LOCK_KEY})`);
  await transaction.query(sql`DELETE FROM saved_search_matches WHERE search_id = ${search.id}`);
  await insertMatches(transaction, [search], {
    candidateSets: sql`(${CANDIDATE_SETS})`,
    isNew: false,
    now,
  });
}

function readAlertSearches(transaction, afterSearchId) {
  return queryRows(
    transaction,
    sql`
      SELECT id, filters, origin FROM saved_searches WHERE alerts_on AND id > ${afterSearchId}
      ORDER BY id LIMIT ${SEARCH_BATCH_SIZE} FOR KEY SHARE`,
  );
}

/** Matches one batch of queued sets against every alert. Returns false when the queue is empty. */
async function matchCandidateBatch(transaction, now) {
  await transaction.query(sql`SELECT pg_advisory_xact_lock(${MATCHING_LOCK_KEY})`);
  const candidates = await queryRows(
    transaction,
    sql`SELECT id FROM set_changes ORDER BY id LIMIT ${CANDIDATE_BATCH_SIZE}`,
  );
  if (candidates.length === 0) {
    return false;
  }
  const candidateIds = candidates.map((candidate) => candidate.id);
  await transaction.query(sql`
    CREATE TEMPORARY TABLE candidate_sets ON COMMIT DROP AS
    ${CANDIDATE_SETS} WHERE candidates.id = ANY(${candidateIds}::bigint[])`);

  let searches = await readAlertSearches(transaction, 0);
  while (searches.length > 0) {
    await insertMatches(transaction, searches, {
      candidateSets: sql`candidate_sets`,
      isNew: true,
      now,
    });
    searches = await readAlertSearches(transaction, searches.at(-1).id);
  }
  await transaction.query(sql`DELETE FROM set_changes WHERE id = ANY(${candidateIds}::bigint[])`);
  return true;
}

export async function matchQueuedSets({ database, clock }, { signal }) {
  let hasCandidates = true;
  while (hasCandidates && !signal.aborted) {
    hasCandidates = await runInTransaction(database, (transaction) =>
      matchCandidateBatch(transaction, clock.now()),
    );
  }
}

/** Deletes unsent matches whose price or bid has left the range. A drop back into it matches anew. */
export async function deleteOutOfRangeMatches({ database }) {
  await database.query(sql`
    DELETE FROM saved_search_matches AS matches USING saved_searches AS searches, sets
    WHERE matches.search_id = searches.id AND matches.id > searches.notified_match_id
      AND sets.id = matches.set_id AND sets.price_cents > matches.max_price_cents`);
}

export async function deleteOldMatches({ database, clock }) {
  const cutoff = new Date(clock.now() - MATCH_RETENTION_MS);
  await database.query(sql`DELETE FROM saved_search_matches WHERE matched_at < ${cutoff}`);
}
