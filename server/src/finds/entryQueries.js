import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';

/** The list in `SetRecords` that holds each type of entry. */
const ENTRY_LISTS = { find: 'finds', sighting: 'sightings', purchase: 'purchases', sale: 'sales' };

export async function allocateEventIds(database, count) {
  const rows = await queryRows(
    database,
    sql`SELECT nextval('event_ids') AS id FROM generate_series(1, ${count})`,
  );
  return rows.map((row) => row.id);
}

/** Returns the ids of the sets that the entries `eventIds` were written to. */
export async function listEntrySetIds(database, eventIds) {
  const ids = sql`ANY(${eventIds}::bigint[])`;
  const rows = await queryRows(
    database,
    sql`
      SELECT set_id AS id FROM finds WHERE id = ${ids}
      UNION SELECT set_id FROM sightings WHERE id = ${ids}
      UNION SELECT set_id FROM purchases WHERE id = ${ids} OR sale_id = ${ids}`,
  );
  return rows.map((row) => row.id);
}

/** Returns the existing entries among `records`, each once and with its `entryType`. */
export function listEntries(records) {
  const entries = Object.entries(ENTRY_LISTS).flatMap(([entryType, listName]) =>
    records[listName].map((entry) => ({ ...entry, entryType })),
  );
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return [...entriesById.values()].filter((entry) => !entry.isDeleted);
}
