import type {Server as HttpServer} from 'node:http';
import {createAdapter} from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type {Logger} from 'pino';
import {Server, type Socket} from 'socket.io';
import type {Context, Sockets} from '../../context';
import {tablesOf} from '../../db/tables-of';
import {authenticate} from '../../flows/accounts/authenticate';
import {tableRoom, tokenRoom, userRoom} from '../../notices/rooms';
import {deliverHere} from '../../notices/table-room';
import {describeError} from '../http/errors';
import {languageIn} from '../http/language';
import {onMessageSend} from './chat-events';
import {takeTurns} from './take-turns';

const MAX_EVENT_BYTES = 32 * 1024;

export const createSockets = (
  http: HttpServer,
  pool: pg.Pool,
  log: Logger,
): Sockets =>
  new Server(http, {
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: createAdapter(pool, {
      // At the default of 8,000, an event right at NOTIFY's limit is lost.
      payloadThreshold: 7900,
      errorHandler: err => log.warn({err}, 'socket adapter failed'),
    }),
  });

type Caller = Pick<Socket, 'handshake'>;

const languageOf = ({handshake: {auth, headers}}: Caller) =>
  languageIn(auth.language ?? headers['accept-language']);

/** Asked afresh for each event, since a socket can outlive its token. */
const viewerOf = (ctx: Context, {handshake: {auth}}: Caller) =>
  authenticate(ctx, typeof auth.token === 'string' ? auth.token : '');

export const acceptSockets = (ctx: Context) => {
  const {io, log} = ctx;
  io.on('deliver', delivery => deliverHere(io, delivery));

  io.use(async (socket, next) => {
    try {
      const viewer = await viewerOf(ctx, socket);
      const tables = await tablesOf(ctx.db, viewer.id).execute();
      await socket.join([
        userRoom(viewer.id),
        tokenRoom(viewer.tokenHash),
        ...tables.map(({tableId}) => tableRoom(tableId)),
      ]);
      next();
    } catch (error) {
      const {body} = describeError(error, languageOf(socket), log);
      next(Object.assign(new Error(body.message), {data: body}));
    }
  });

  io.on('connection', socket => {
    const language = languageOf(socket);
    const inTurn = takeTurns();
    // A sign-out during the handshake found no socket to hang up on.
    viewerOf(ctx, socket).catch(() => socket.disconnect(true));

    socket.on('message.send', async (...args) => {
      const answer = await inTurn(async () =>
        onMessageSend(ctx, await viewerOf(ctx, socket), language, args[0]),
      ).catch(error => describeError(error, language, log).body);
      const acknowledge = args.at(-1);
      if (typeof acknowledge === 'function') {
        acknowledge(answer);
      }
    });
  });
};
