import { queryFirstRow } from '../../../server/src/database/query.js';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { waitUntil } from '../../support/waitUntil.js';

export function findLock(database, condition) {
  return queryFirstRow(
    database,
    `SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database
     WHERE datname = current_database() AND ${condition}`,
  );
}

/** Runs `operation` while writes to `tableName` block, which suspends a server at a known statement. */
export function runWithTableLocked(database, tableName, operation) {
  return runInTransaction(database, async (transaction) => {
    await transaction.query(`LOCK TABLE ${tableName} IN SHARE MODE`);
    return operation();
  });
}

/** Resolves to `{pid}` of a backend whose write to `tableName` is blocked. */
export function waitForBlockedWrite(database, tableName) {
  const condition = `relation = '${tableName}'::regclass AND mode = 'RowExclusiveLock' AND NOT granted`;
  return waitUntil(() => findLock(database, condition));
}

/** Terminates this role's other connections to the test's database. */
export async function terminateConnections(database) {
  await database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()`,
  );
}
