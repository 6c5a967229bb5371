import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';

export function listMarketplaces(database) {
  return queryRows(database, sql`SELECT name FROM marketplaces ORDER BY name`);
}

/** Records that a running server names the marketplace of `adapter`, and enables it. */
export async function registerMarketplace(database, { name, label, attribution }, now) {
  await database.query(sql`
    INSERT INTO marketplaces (name, label, attribution, named_at)
    VALUES (${name}, ${label}, ${attribution}, ${now})
    ON CONFLICT (name) DO UPDATE SET label = excluded.label, attribution = excluded.attribution,
      named_at = excluded.named_at, is_enabled = true,
      needs_refresh = marketplaces.needs_refresh OR NOT marketplaces.is_enabled`);
}

export async function readLastSuccessAt(database, name) {
  const row = await queryFirstRow(
    database,
    sql`SELECT last_success_at AS "lastSuccessAt" FROM marketplaces WHERE name = ${name}`,
  );
  return row?.lastSuccessAt ?? null;
}

export async function updateLastSuccessAt(transaction, name, now) {
  await transaction.query(
    sql`UPDATE marketplaces SET last_success_at = ${now} WHERE name = ${name}`,
  );
}
