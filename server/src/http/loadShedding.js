import underPressure from '@fastify/under-pressure';

// Whether Node or PostgreSQL is the bottleneck, excess requests pile up waiting for a connection.
const MAX_WAITING_QUERY_COUNT = 100;
const SAMPLE_INTERVAL_MS = 50;
const RETRY_AFTER_SECONDS = 2;
// A refused probe would make a load balancer drop the server, and the app report no connection.
const PROBE_URLS = ['/health', '/ping'];

const OVERLOADED_REPLY = {
  error: 'overloaded',
  message: 'Scanline Scout is very busy. Try again in a moment.',
};

/** Answers 503 before any work is done while the request pool's queue is over its limit. */
export async function registerLoadShedding(app, { database, logger }) {
  const isQueueFull = () => database.waitingCount > MAX_WAITING_QUERY_COUNT;
  let shedCount = 0;

  await app.register(underPressure, {
    healthCheckInterval: SAMPLE_INTERVAL_MS,
    async healthCheck() {
      if (shedCount > 0 && database.waitingCount === 0) {
        logger.warn({ shedCount }, 'Requests were shed during an overload');
        shedCount = 0;
      }
      // Once it has begun, an overload lasts until the queue is empty.
      return shedCount === 0 && !isQueueFull();
    },
    pressureHandler(request, reply) {
      if (!isQueueFull() || PROBE_URLS.includes(request.routeOptions.url)) {
        return null;
      }
      shedCount += 1;
      reply.code(503).header('retry-after', RETRY_AFTER_SECONDS);
      return OVERLOADED_REPLY;
    },
  });
}
