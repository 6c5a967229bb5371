/** Runs `operation(client)` in a transaction and returns its result. A throw rolls it back. */
export async function runInClientTransaction(client, operation, { beginStatement = 'BEGIN' } = {}) {
  try {
    await client.query(beginStatement);
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails only on a lost connection, which the pool discards on release.
    await client.query('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** `runInClientTransaction` on a client of the pool `database`. */
export async function runInTransaction(database, operation, options) {
  const client = await database.connect();
  try {
    return await runInClientTransaction(client, operation, options);
  } finally {
    client.release();
  }
}

/** `runInTransaction` for reads that must all see the same state. */
export function runInSnapshot(database, operation) {
  return runInTransaction(database, operation, {
    beginStatement: 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
  });
}
