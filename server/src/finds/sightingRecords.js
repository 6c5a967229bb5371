import sql from 'sql-template-tag';
import { defineColumns } from '../database/columns.js';

const SIGHTING_COLUMNS = defineColumns({
  id: 'bigint',
  setId: 'bigint',
  userId: 'bigint',
  sighting: 'text',
  date: 'date',
  notes: 'text',
  photos: 'text[]',
  locality: 'text',
  loggedAt: 'timestamptz',
});

export async function saveSightings(transaction, sightings) {
  await transaction.query(sql`
    INSERT INTO sightings (${SIGHTING_COLUMNS.names}) ${SIGHTING_COLUMNS.selectRows(sightings)}
    ON CONFLICT (id) DO UPDATE SET ${SIGHTING_COLUMNS.conflictAssignments}`);
}

export async function deleteSightingRow(transaction, id) {
  await transaction.query(sql`DELETE FROM sightings WHERE id = ${id}`);
}

export async function updateSightingVisibility(transaction, id, { hiddenAt }) {
  await transaction.query(sql`UPDATE sightings SET hidden_at = ${hiddenAt} WHERE id = ${id}`);
}
