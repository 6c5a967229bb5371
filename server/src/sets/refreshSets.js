import { isInFeed } from '@scanline-scout/common/lifecycle.js';
import sql from 'sql-template-tag';
import { defineColumns } from '../database/columns.js';
import { queryRows } from '../database/query.js';
import { updatePhotoVisibility } from '../media/photoQueries.js';
import { visitInTimeSlices } from '../visitInTimeSlices.js';
import { derivePhotoStates, deriveSet } from './deriveSet.js';
import { readSetRecords } from './recordQueries.js';
import { resolveModels } from './resolveModels.js';
import { lockSets } from './setLocks.js';

const DERIVED_TYPES = {
  mergedInto: 'bigint',
  visibility: 'text',
  isExpired: 'boolean',
  isSuspended: 'boolean',
  source: 'text',
  title: 'text',
  photos: 'text[]',
  searchTokens: 'tsvector',
  loggedBy: 'bigint',
  listingId: 'bigint',
  marketplaces: 'text[]',
  modelId: 'bigint',
  brand: 'text',
  type: 'set_type',
  screenSizeIn: 'float8',
  inputs: 'text[]',
  scanType: 'scan_type',
  weightKg: 'float8',
  condition: 'set_condition',
  isLot: 'boolean',
  priceCents: 'integer',
  currency: 'text',
  priceUsdCents: 'integer',
  shipsTo: 'text[]',
  shippingCents: 'integer',
  venue: 'venue',
  url: 'text',
  urlSiteName: 'text',
  lat: 'float8',
  lng: 'float8',
  locality: 'text',
  postalCode: 'text',
  country: 'text',
  isLocationApproximate: 'boolean',
  status: 'text',
  lastSighting: 'text',
  listedAt: 'timestamptz',
  firstSeenAt: 'timestamptz',
  lastSeenAt: 'timestamptz',
  auctionEndsAt: 'timestamptz',
  lapsesAt: 'timestamptz',
  endedAt: 'timestamptz',
  availableUntil: 'timestamptz',
};
const SET_COLUMNS = defineColumns({ id: 'bigint', ...DERIVED_TYPES });
// Assigning `id` would lock the row against foreign key checks, which follow no lock order.
const DERIVED_COLUMNS = defineColumns(DERIVED_TYPES);

/** Writes the `rows` that differ from the stored ones, and queues those that are in the Feed. */
async function upsertSets(transaction, rows, { now, isSilent }) {
  // The subquery runs on the statement's snapshot, so it reads the row from before the upsert.
  const { rowCount: queuedCount } = await transaction.query(sql`
    WITH written AS (
      INSERT INTO sets (${SET_COLUMNS.names}, changed_at)
      SELECT *, ${now} FROM (${SET_COLUMNS.selectRows(rows)}) AS derived
      ON CONFLICT (id) DO UPDATE
      SET ${DERIVED_COLUMNS.conflictAssignments}, version = sets.version + 1,
        changed_at = CASE WHEN ${isSilent} THEN sets.changed_at ELSE excluded.changed_at END
      WHERE (${DERIVED_COLUMNS.qualifyNames('sets')})
        IS DISTINCT FROM (${DERIVED_COLUMNS.qualifyNames('excluded')})
      RETURNING id, in_feed, version
    )
    INSERT INTO set_changes (set_id, previous, queued_at)
    SELECT id,
      CASE WHEN version > 1 THEN (SELECT to_jsonb(sets) FROM sets WHERE sets.id = written.id) END,
      ${now}
    FROM written WHERE in_feed AND NOT ${isSilent}`);
  if (queuedCount > 0) {
    await transaction.query('NOTIFY set_changes');
  }
}

/** Reserves ids for the sets of `count` new records. `refreshSets` then creates those sets. */
export async function allocateSetIds(database, count) {
  const rows = await queryRows(
    database,
    sql`SELECT nextval('sets_id_seq') AS id FROM generate_series(1, ${count})`,
  );
  return rows.map((row) => row.id);
}

/**
 * The only writer of `sets`. Call it after writing a record: it creates, updates or deletes the
 * sets `setIds` to equal `deriveSet` of their records. `isSilent` announces no change.
 */
export async function refreshSets(transaction, setIds, { now, isSilent = false }) {
  if (setIds.length === 0) {
    return;
  }
  await lockSets(transaction, setIds);
  const recordGroups = await resolveModels(transaction, await readSetRecords(transaction, setIds));

  const rows = [];
  const deletedIds = [];
  await visitInTimeSlices(recordGroups, (records) => {
    const set = deriveSet(records);
    for (const id of records.memberIds) {
      if (set) {
        const mergedInto = id === records.setId ? null : records.setId;
        rows.push({ id, mergedInto, isExpired: !isInFeed(set, now), ...set });
      } else {
        deletedIds.push(id);
      }
    }
  });

  await upsertSets(transaction, rows, { now, isSilent });
  if (deletedIds.length > 0) {
    await transaction.query(sql`DELETE FROM sets WHERE id = ANY(${deletedIds}::bigint[])`);
  }
  await updatePhotoVisibility(transaction, recordGroups.flatMap(derivePhotoStates));
}
