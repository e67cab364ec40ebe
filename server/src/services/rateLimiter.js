import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {getSequelize} from '../database/connection.js';
import {RateLimitError} from '../errors.js';
import {hashText} from './hashing.js';

/**
 * Returns a limiter that allows `maxCount` events per key in `windowSeconds`, across processes.
 * It takes a connection of its own, so it is never called inside a transaction.
 * Keys are hashed, because they hold emails and addresses.
 */
export function createRateLimiter({name, maxCount, windowSeconds}) {
  function createStore() {
    return new RateLimiterPostgres({
      storeClient: getSequelize(),
      storeType: 'sequelize',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowSeconds,
    });
  }

  return {
    /** Counts one event for `key`, and throws a 429 when it is over the limit. */
    async consume(key) {
      try {
        await createStore().consume(hashText(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new RateLimitError(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
      }
    },

    /** Takes back one event that `consume` counted for `key`. */
    async refund(key) {
      await createStore().reward(hashText(key));
    },
  };
}
