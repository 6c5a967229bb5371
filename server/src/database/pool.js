import { Socket } from 'node:net';
import { SECOND_MS } from '@scanline-scout/common/durations.js';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const KEEP_ALIVE_DELAY_MS = 60 * SECOND_MS;
// Gives PostgreSQL time to report its own statement timeout first.
const SOCKET_TIMEOUT_FACTOR = 1.2;

const SESSION_OPTIONS = [
  '-c timezone=UTC',
  // JIT compilation takes longer than any query of this server.
  '-c jit=off',
  // PostgreSQL would otherwise keep the locks of a host that lost power for two hours.
  `-c tcp_keepalives_idle=${KEEP_ALIVE_DELAY_MS}ms -c tcp_keepalives_interval=10s`,
].join(' ');

// A calendar day has no time zone, so it stays a string. Bigint ids are strings by default.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

/** Unlike pg's `query_timeout`, a socket timeout also removes the connection from the pool. */
function createSocketWithTimeout(timeoutMs) {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    const error = new Error(`PostgreSQL sent no data (timeoutMs=${timeoutMs})`);
    socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  });
}

/** With `queryTimeoutMs`, a statement fails after that time, even if the database host is gone. */
export function createPool({ databaseUrl, logger, maxConnections = 10, queryTimeoutMs }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    options: SESSION_OPTIONS,
    ...(queryTimeoutMs && {
      statement_timeout: queryTimeoutMs,
      stream: () => createSocketWithTimeout(queryTimeoutMs * SOCKET_TIMEOUT_FACTOR),
    }),
  });
  // A dropped connection emits `error` on its client, and on the pool when it was idle. Without a
  // listener on each, it would end the process.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => {});
  return pool;
}
