import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import type {Context} from '../../context';
import {Refusal, TOO_MANY} from '../../rules/refusal';

export type RateLimit = {times: number; perSeconds: number};

const refuse = (refusal: unknown) => {
  throw refusal instanceof RateLimiterRes
    ? new Refusal(TOO_MANY, {
        retryAfterSeconds: Math.ceil(refusal.msBeforeNext / 1000),
      })
    : refusal;
};

/** A limit that this process counts alone, for calls that a trip to the database would slow. */
export const localRate = ({times, perSeconds}: RateLimit) => {
  const limiter = new RateLimiterMemory({points: times, duration: perSeconds});
  return (key: string) => limiter.consume(key).catch(refuse);
};

/** Counts one use of `key` in the database, so that all processes share the limit. */
export const spendRate = async (
  ctx: Context,
  key: string,
  limit: RateLimit,
) => {
  const limiter = new RateLimiterPostgres({
    storeClient: ctx.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: limit.times,
    duration: limit.perSeconds,
  });
  await limiter.consume(key).catch(refuse);
};
