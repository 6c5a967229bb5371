import sql from 'sql-template-tag';
import { defineColumns } from '../database/columns.js';
import { queryFirstRow } from '../database/query.js';

const FIND_COLUMNS = defineColumns({
  id: 'bigint',
  setId: 'bigint',
  userId: 'bigint',
  kind: 'text',
  title: 'text',
  date: 'date',
  notes: 'text',
  photos: 'text[]',
  lat: 'float8',
  lng: 'float8',
  locality: 'text',
  country: 'text',
  isTownOnly: 'boolean',
  venue: 'venue',
  priceCents: 'integer',
  currency: 'text',
  url: 'text',
  urlSiteName: 'text',
  linkKey: 'text',
  isPrivate: 'boolean',
  loggedAt: 'timestamptz',
});

export async function saveFinds(transaction, finds, now) {
  await transaction.query(sql`
    INSERT INTO finds (${FIND_COLUMNS.names}, created_at)
    SELECT *, ${now} FROM (${FIND_COLUMNS.selectRows(finds)}) AS input
    ON CONFLICT (id) DO UPDATE SET ${FIND_COLUMNS.conflictAssignments}`);
}

export async function saveFindLocation(transaction, { id, userId }, location) {
  await transaction.query(sql`
    INSERT INTO find_locations (find_id, user_id, location) VALUES (${id}, ${userId}, ${location})
    ON CONFLICT (find_id) DO UPDATE SET location = excluded.location`);
}

/** Returns the location as its logger entered it, or null. */
export async function readFindLocation(database, findId) {
  const row = await queryFirstRow(
    database,
    sql`SELECT location FROM find_locations WHERE find_id = ${findId}`,
  );
  return row?.location ?? null;
}

/** Erases all but the title, which names the set while other people have records on it. */
export async function eraseFinds(transaction, findIds, now) {
  await transaction.query(
    sql`DELETE FROM find_locations WHERE find_id = ANY(${findIds}::bigint[])`,
  );
  await transaction.query(sql`
    UPDATE finds SET deleted_at = ${now}, notes = NULL, photos = '{}', lat = NULL, lng = NULL,
      locality = NULL, country = NULL, venue = NULL, price_cents = NULL, currency = NULL, url = NULL,
      url_site_name = NULL, link_key = NULL
    WHERE id = ANY(${findIds}::bigint[])`);
}

export async function updateFindVisibility(transaction, id, { hiddenAt, isContentHidden }) {
  await transaction.query(sql`
    UPDATE finds SET hidden_at = ${hiddenAt}, is_content_hidden = ${isContentHidden} WHERE id = ${id}`);
}
