import type {Socket} from 'node:net';
import type pg from 'pg';

const SILENCE_MS = 30_000;

/**
 * Closes a connection whose query gets no answer. After a failover or a broken
 * route nothing else does, for many minutes. pg's `query_timeout` would fail the
 * query but hand the stuck connection to the next caller.
 */
export const dropSilentConnections = (pool: pg.Pool, silenceMs = SILENCE_MS) =>
  pool.on('connect', client => {
    const socket = client.connection.stream as Socket;
    let answeredBytes = socket.bytesWritten;
    client.on('drain', () => (answeredBytes = socket.bytesWritten));
    socket.setTimeout(silenceMs).on('timeout', () => {
      if (socket.bytesWritten > answeredBytes) {
        socket.destroy(new Error('The database did not answer'));
      }
    });
  });
