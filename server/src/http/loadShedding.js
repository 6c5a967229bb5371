import underPressure from '@fastify/under-pressure';

// Whether Node or PostgreSQL is the bottleneck, excess requests pile up waiting for a connection.
// An overload begins when the queue stays long for half a second, and it is then kept short.
const LONG_QUEUE_LENGTH = 100;
const SHORT_QUEUE_LENGTH = 40;
const OVERLOAD_SAMPLE_COUNT = 10;
const SAMPLE_INTERVAL_MS = 50;
const RETRY_AFTER_SECONDS = 2;
// A refused probe would make a load balancer drop the server, and the app report no connection.
const PROBE_URLS = ['/health', '/ping'];

const OVERLOADED_REPLY = {
  error: 'overloaded',
  message: 'Scanline Scout is very busy. Try again in a moment.',
};

/** Answers 503, before any work is done, to the requests that the server cannot keep up with. */
export async function registerLoadShedding(app, { database, logger }) {
  let longSampleCount = 0;
  let shedCount = 0;

  await app.register(underPressure, {
    healthCheckInterval: SAMPLE_INTERVAL_MS,
    async healthCheck() {
      if (database.waitingCount > LONG_QUEUE_LENGTH) {
        longSampleCount += 1;
      } else if (database.waitingCount === 0) {
        if (shedCount > 0) {
          logger.warn({ shedCount }, 'Requests were shed during an overload');
        }
        longSampleCount = 0;
        shedCount = 0;
      }
      return longSampleCount < OVERLOAD_SAMPLE_COUNT;
    },
    pressureHandler(request, reply) {
      const isProbe = PROBE_URLS.includes(request.routeOptions.url);
      if (isProbe || database.waitingCount <= SHORT_QUEUE_LENGTH) {
        return null;
      }
      shedCount += 1;
      reply.code(503).header('retry-after', RETRY_AFTER_SECONDS);
      return OVERLOADED_REPLY;
    },
  });
}
