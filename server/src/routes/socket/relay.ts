import {createAdapter} from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type {Logger} from 'pino';

/**
 * Lends the adapter the one connection that it listens on. Left to itself it never
 * gives a dead one back to the pool, never notices a silent one, asks for two when
 * one dies while it is being set up, and keeps asking a pool that has ended.
 */
const listenerFrom = (pool: pg.Pool, afterGap: () => void) => {
  let isLent = false;
  let attempts = 0;
  return async () => {
    if (isLent || pool.ending) {
      return new Promise<never>(() => {});
    }
    isLent = true;
    attempts++;
    const client = await pool.connect().catch(error => {
      isLent = false;
      throw error;
    });
    client.once('end', () => {
      isLent = false;
      client.release(true);
    });
    // It hears this process's own heartbeat every few seconds, so silence means that it is dead.
    const {stream} = client.connection;
    stream.once('timeout', () => stream.destroy());
    if (attempts > 1) {
      client.once('drain', afterGap);
    }
    return client;
  };
};

/** Carries events between processes. `afterGap` runs on hearing them again, having missed some. */
export const relayThrough = (
  pool: pg.Pool,
  log: Logger,
  afterGap: () => void,
) =>
  createAdapter(
    {
      query: pool.query.bind(pool),
      connect: listenerFrom(pool, afterGap),
    } as pg.Pool,
    {
      // At the default of 8,000, an event right at NOTIFY's limit is lost.
      payloadThreshold: 7900,
      errorHandler: err => log.warn({err}, 'socket adapter failed'),
    },
  );
