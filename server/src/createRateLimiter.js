import { hash } from 'node:crypto';

import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from './ApiError.js';
import { queryRows } from './database/query.js';

const hashKey = (key) => hash('sha256', key, 'base64url');

/** Allows `limit` uses per key in `windowSeconds`. Counts are in PostgreSQL, under hashed keys. */
export function createRateLimiter(pool, { name, limit, windowSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: true,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });

  return {
    /** Counts one use of `key`, and throws a 429 past the limit. */
    async consume(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const message = `The ${name} limit is ${limit} per ${windowSeconds} seconds`;
        const headers = { 'Retry-After': Math.ceil(rejection.msBeforeNext / 1000) };
        throw new ApiError(429, 'too_many_requests', message, { headers });
      }
    },
    reset: (key) => limiter.delete(hashKey(key)),
  };
}

/** Deletes every limiter's count for `keys`. The library stores a key as `name:hash`. */
export function deleteRateLimits(database, keys) {
  return queryRows(database, `DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY($1)`, [
    keys.map(hashKey),
  ]);
}
