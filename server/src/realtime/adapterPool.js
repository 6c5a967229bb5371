import { createPool } from '../database/pool.js';
import { COMMIT_EVENT_CHANNEL } from './commitEvents.js';

/**
 * Returns the pool of the Socket.IO adapter, which publishes with `query` and listens on a client
 * from `connect`. The adapter neither reports nor releases a lost listener, so this pool does both.
 */
export function createAdapterPool(
  { settings, logger },
  { queryTimeoutMs, onNotification, onListenerLost },
) {
  const pool = createPool({
    databaseUrl: settings.databaseUrl,
    logger,
    maxConnections: 2,
    queryTimeoutMs,
  });
  let listener = null;
  let isConnecting = false;

  pool.on('release', (_error, client) => {
    if (client === listener) {
      listener = null;
    }
  });

  async function connect() {
    // The adapter can start a second retry loop, and keeps one running after it is closed. It
    // retries after every rejection, so only a pending promise ends such a loop.
    if (listener || isConnecting || pool.ending) {
      return new Promise(() => {});
    }
    isConnecting = true;
    const client = await pool.connect().finally(() => {
      isConnecting = false;
    });
    listener = client;
    client.on('notification', onNotification);
    client.once('end', () => {
      if (client === listener) {
        client.release(true);
        onListenerLost();
      }
    });
    if (pool.ending) {
      client.release(true);
    } else {
      await client.query(`LISTEN ${COMMIT_EVENT_CHANNEL}`);
    }
    return client;
  }

  return {
    connect,
    query: (text, values) => pool.query(text, values),
    async end() {
      listener?.release(true);
      await pool.end();
    },
  };
}
