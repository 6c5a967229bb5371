import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { findSession } from '../accounts/sessions.js';
import { createPool } from '../database/pool.js';

const MAX_PACKET_BYTES = 64 * 1024;

/**
 * The adapter never releases its LISTEN connection after a drop. Each drop would then occupy a
 * slot of the pool for good, and `pool.end()` would not return.
 */
function createAdapterPool({ settings, logger }) {
  const pool = createPool({ databaseUrl: settings.databaseUrl, logger, maxConnections: 2 });
  const acquiredClients = new Set();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    });
  });
  return pool;
}

/** Attaches Socket.IO to `app`. Connected sockets have `socket.data.user` and `.sessionId`. */
export function createRealtime(app, services) {
  const { database, clock, logger } = services;
  const adapterPool = createAdapterPool(services);
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.warn({ err: error }, 'Socket.IO adapter query failed'),
    }),
  });

  io.use(async (socket, next) => {
    const { token } = socket.handshake.auth;
    try {
      const session =
        typeof token === 'string' && (await findSession(database, token, clock.now()));
      if (!session) {
        return next(new Error('unauthorized'));
      }
      socket.data = { user: session.user, sessionId: session.id };
      return next();
    } catch (error) {
      logger.error({ err: error }, 'Socket authentication failed');
      return next(new Error('unavailable'));
    }
  });

  io.on('connection', (socket) => {
    socket.join([`user:${socket.data.user.id}`, `session:${socket.data.sessionId}`]);
  });

  // Closing the transports, unlike a disconnect packet, makes clients reconnect to another server.
  app.addHook('preClose', async () => {
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await io.close();
    await adapterPool.end();
  });

  return {
    addConnectionListener: (listener) => io.on('connection', listener),
    emitToUser: (userId, event, payload) => io.to(`user:${userId}`).emit(event, payload),
    disconnectUser: (userId) => io.in(`user:${userId}`).disconnectSockets(true),
    disconnectSession: (sessionId) => io.in(`session:${sessionId}`).disconnectSockets(true),
  };
}
