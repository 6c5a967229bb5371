import pino from 'pino';

// Both serializers are allow-lists. Query strings hold coordinates, and the extra properties of
// database and HTTP errors hold row values and credentials.
const serializers = {
  req: (request) => ({ method: request.method, path: request.url.split('?')[0] }),
  err: (error) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
  }),
};

export function createLogger(level, destination) {
  return pino({ level, serializers }, destination);
}
