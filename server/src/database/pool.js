import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

// A calendar day has no time zone, so it stays a string. Bigint ids are strings by default.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

export function createPool({ databaseUrl, logger, maxConnections = 10 }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than any query of this server.
    options: '-c jit=off -c timezone=UTC',
  });
  // A dropped connection emits `error` on its client, and on the pool when it was idle. Without a
  // listener on each, it would end the process.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => {});
  return pool;
}
