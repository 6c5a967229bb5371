import sql from 'sql-template-tag';
import { queryFirstRow } from '../server/src/database/query.js';
import { OperatorError } from '../server/src/operatorError.js';

// The table `dev_state` marks a database as the dev server's own, and holds what must survive a
// restart: the clock's offset, the stand-ins' answers and whether it was seeded.

async function hasTable(database, tableName) {
  const row = await queryFirstRow(database, sql`SELECT to_regclass(${tableName}) AS oid`);
  return row.oid !== null;
}

async function hasAccounts(database) {
  return (
    (await hasTable(database, 'users')) &&
    (await queryFirstRow(database, sql`SELECT FROM users LIMIT 1`)) !== null
  );
}

/** Marks `database` as a dev database. Throws, and changes nothing, if it has real accounts. */
export async function claimDatabase(database) {
  if (await hasTable(database, 'dev_state')) {
    return;
  }
  if (await hasAccounts(database)) {
    throw new OperatorError(
      'This database holds accounts that `npm run dev` did not create, so it gets no test logins. Set DATABASE_URL to another database.',
    );
  }
  // json, unlike jsonb, stores any answer that a stand-in is given, NUL characters included.
  await database.query(sql`CREATE TABLE dev_state (key text PRIMARY KEY, value json NOT NULL)`);
}

export async function readDevState(database, key) {
  const row = await queryFirstRow(database, sql`SELECT value FROM dev_state WHERE key = ${key}`);
  return row?.value ?? null;
}

export async function writeDevState(database, key, value) {
  await database.query(sql`
    INSERT INTO dev_state (key, value) VALUES (${key}, ${JSON.stringify(value)})
    ON CONFLICT (key) DO UPDATE SET value = excluded.value`);
}
