import { SECOND_MS } from '@scanline-scout/common/durations.js';
import { createAdapter } from '@socket.io/postgres-adapter';
import { createAdapterPool } from './adapterPool.js';
import { COMMIT_EVENT_CHANNEL } from './commitEvents.js';

const RESYNC_EVENT = 'resync';

/**
 * Shares the events of `io` with other servers through PostgreSQL, and returns the pool to end
 * after `io.close()`.
 *
 * NOTIFY does not replay what a disconnected server missed or failed to publish. Clients refetch
 * whenever they reconnect, so every server makes its clients reconnect after such an interruption.
 */
export function attachAdapter(io, services) {
  const { logger, socketHeartbeatMs = 5 * SECOND_MS } = services;
  let isInterrupted = false;

  // Closing the transport, unlike a disconnect packet, makes the client reconnect.
  function reconnectLocalClients() {
    for (const socket of io.of('/').sockets.values()) {
      socket.conn.close();
    }
  }

  const pool = createAdapterPool(services, {
    // The listener receives every heartbeat, so only a dead connection is idle this long.
    queryTimeoutMs: 3 * socketHeartbeatMs,
    onListenerLost() {
      isInterrupted = true;
      // Another server may still have the database.
      reconnectLocalClients();
    },
    onNotification({ channel, payload }) {
      if (channel === COMMIT_EVENT_CHANNEL) {
        const { event, userIds } = JSON.parse(payload);
        io.local.to(userIds.map((userId) => `user:${userId}`)).emit(event);
      }
      if (isInterrupted) {
        isInterrupted = false;
        logger.info('Socket.IO adapter recovered');
        reconnectLocalClients();
        io.serverSideEmit(RESYNC_EVENT);
      }
    },
  });

  function handleAdapterError(error) {
    isInterrupted = true;
    logger.warn({ err: error }, 'Socket.IO adapter query failed');
  }

  io.adapter(
    createAdapter(pool, { heartbeatInterval: socketHeartbeatMs, errorHandler: handleAdapterError }),
  );
  io.on(RESYNC_EVENT, reconnectLocalClients);
  return pool;
}
