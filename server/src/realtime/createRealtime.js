import { Server } from 'socket.io';
import { findSession } from '../accounts/sessions.js';
import { attachAdapter } from './attachAdapter.js';

const MAX_PACKET_BYTES = 64 * 1024;

/** Attaches Socket.IO to `app`. Connected sockets have `socket.data.user` and `.sessionId`. */
export function createRealtime(app, services) {
  const { database, clock, logger } = services;
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
  });
  const adapterPool = attachAdapter(io, services);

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
