import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Context} from '../../context';
import {Refusal, TOO_MANY} from '../../rules/refusal';

export type RateLimit = {times: number; perSeconds: number};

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
  await limiter.consume(key).catch(refusal => {
    throw refusal instanceof RateLimiterRes
      ? new Refusal(TOO_MANY, {
          retryAfterSeconds: Math.ceil(refusal.msBeforeNext / 1000),
        })
      : refusal;
  });
};
