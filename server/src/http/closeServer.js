const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Closes `app` once its requests in progress have finished. `app.close()` alone would keep their
 * connections open for the keep-alive timeout.
 */
export async function closeServer(app) {
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  try {
    await app.close();
  } finally {
    clearInterval(timer);
  }
}
