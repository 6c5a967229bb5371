import { createHash } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './apiError.js';

function createRateLimitError(waitMs) {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const wait = minutes <= 1 ? 'a minute' : `${minutes} minutes`;
  const error = new ApiError(429, 'rate_limited', `Too many attempts. Try again in ${wait}.`);
  error.headers['retry-after'] = Math.ceil(waitMs / SECOND_MS);
  return error;
}

// Hashing bounds the key's length and keeps e-mail and IP addresses out of the table.
function hashKey(key) {
  return createHash('sha256').update(key).digest('base64url');
}

/** Counters shared by all servers. A rule is `{name, limit, windowMs}`, measured in real time. */
export function createRateLimiter(database) {
  const limitersByName = new Map();

  function getLimiter({ name, limit, windowMs }) {
    if (!limitersByName.has(name)) {
      const limiter = new RateLimiterPostgres({
        storeClient: database,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: limit,
        duration: windowMs / SECOND_MS,
      });
      limitersByName.set(name, limiter);
    }
    return limitersByName.get(name);
  }

  return {
    /** Counts one attempt for `key`, and throws a 429 once the rule's limit is exceeded. */
    async countAttempt(rule, key) {
      try {
        await getLimiter(rule).consume(hashKey(key));
      } catch (error) {
        throw error instanceof RateLimiterRes ? createRateLimitError(error.msBeforeNext) : error;
      }
    },
    async clearAttempts(rule, key) {
      await getLimiter(rule).delete(hashKey(key));
    },
  };
}
