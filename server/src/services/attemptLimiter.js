import {createRateLimiter} from './rateLimiter.js';

const windowSeconds = 15 * 60;

/**
 * Returns a limiter of attempts to prove a secret, by `{address, email}`. An attempt is counted
 * before the check and refunded on success, so parallel guesses all count and an office's
 * successful attempts do not.
 */
export function createAttemptLimiter(name) {
  const pairLimiter = createRateLimiter({name: `${name}-pair`, maxCount: 10, windowSeconds});
  const addressLimiter = createRateLimiter({name: `${name}-address`, maxCount: 300, windowSeconds});
  const emailLimiter = createRateLimiter({name: `${name}-email`, maxCount: 100, windowSeconds});

  // Narrowest first: a client that is blocked for one account cannot use up the wider limits.
  const listLimits = ({address, email}) => [
    [pairLimiter, `${address} ${email}`],
    [addressLimiter, address],
    [emailLimiter, email],
  ];

  return {
    async consume(attempt) {
      for (const [limiter, key] of listLimits(attempt)) await limiter.consume(key);
    },
    async refund(attempt) {
      for (const [limiter, key] of listLimits(attempt)) await limiter.refund(key);
    },
  };
}
