/** Runs `operation(client)` in a transaction and returns its result. A throw rolls it back. */
export async function runInTransaction(database, operation) {
  const client = await database.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails only on a lost connection, which the pool discards on release.
    await client.query('ROLLBACK').catch(() => {});
    throw error;
  } finally {
    client.release();
  }
}
