import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

function getConnectOptions(databaseUrl) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** Starts a TCP relay on loopback to the PostgreSQL of `databaseUrl`. Its `url` connects through it. */
export async function startDatabaseRelay(databaseUrl) {
  const connectOptions = getConnectOptions(databaseUrl);
  const sockets = new Set();
  let isAvailable = true;
  let outageTrigger = null;

  function startOutage() {
    isAvailable = false;
    outageTrigger = null;
    sockets.forEach((socket) => socket.destroy());
  }

  function forwardData(source, destination) {
    sockets.add(source);
    source.setNoDelay();
    source.on('data', (chunk) => {
      if (outageTrigger && chunk.includes(outageTrigger)) {
        startOutage();
      } else {
        destination.write(chunk);
      }
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = net.createServer((downstream) => {
    if (!isAvailable) {
      downstream.destroy();
      return;
    }
    const upstream = net.connect(connectOptions);
    forwardData(downstream, upstream);
    forwardData(upstream, downstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const separator = databaseUrl.includes('?') ? '&' : '?';
  return {
    url: `${databaseUrl}${separator}host=127.0.0.1&port=${server.address().port}`,
    /** Closes every connection and refuses new ones. */
    startOutage,
    /** Starts an outage in place of forwarding the next chunk that contains `text`. */
    startOutageAt(text) {
      outageTrigger = text;
    },
    endOutage() {
      isAvailable = true;
    },
    isAvailable: () => isAvailable,
    /** Stops forwarding on the open connections without closing them, as a failed host would. */
    stallConnections() {
      sockets.forEach((socket) => socket.pause());
    },
    async close() {
      startOutage();
      await once(server.close(), 'close');
    },
  };
}
