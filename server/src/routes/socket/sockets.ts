import type {Server as HttpServer} from 'node:http';
import {setImmediate} from 'node:timers/promises';
import type pg from 'pg';
import type {Logger} from 'pino';
import {Server, type Socket} from 'socket.io';
import type {Context, Sockets} from '../../context';
import {tablesOf} from '../../db/tables/tables-of';
import {authenticate} from '../../flows/accounts/authenticate';
import {tableRoom, tokenRoom, userRoom} from '../../notices/rooms';
import {deliverHere} from '../../notices/table-room';
import {Refusal, refuseIf, TOO_MANY} from '../../rules/refusal';
import {describeError} from '../http/errors';
import {languageIn} from '../http/language';
import {localRate} from '../http/rate-limit';
import {onMessageSend} from './chat-events';
import {relayThrough} from './relay';
import {takeTurns} from './take-turns';

const MAX_EVENT_BYTES = 32 * 1024;
const MAX_SOCKETS_AN_ACCOUNT = 20;
const HANDSHAKES = {times: 120, perSeconds: 60};

/** Unlike a disconnect or a refusal, this makes the phone come back by itself and fetch what it missed. */
const dropTransport = ({conn}: Pick<Socket, 'conn'>) => conn.close();

export const createSockets = (http: HttpServer, pool: pg.Pool, log: Logger) => {
  const io: Sockets = new Server(http, {
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: relayThrough(pool, log, () =>
      io.sockets.sockets.forEach(dropTransport),
    ),
  });
  return io;
};

type Caller = Pick<Socket, 'id' | 'handshake'>;

const languageOf = ({handshake: {auth, headers}}: Caller) =>
  languageIn(auth.language ?? headers['accept-language']);

/** Asked afresh for each event, since a socket can outlive its token. */
const viewerOf = (ctx: Context, {handshake: {auth}}: Caller) =>
  authenticate(ctx, typeof auth.token === 'string' ? auth.token : '');

/** Answers a function that finishes the events in flight and sends every phone to another process. */
export const acceptSockets = (ctx: Context) => {
  const {io, log} = ctx;
  const inFlight = new Set<Promise<unknown>>();
  const spendHandshake = localRate(HANDSHAKES);
  const greeted = new WeakSet<Socket['conn']>();
  let isClosing = false;
  const describeTo = (socket: Caller, error: unknown) =>
    describeError(error, languageOf(socket), log.child({reqId: socket.id}));
  io.on('deliver', delivery => deliverHere(io, delivery));

  io.use(async (socket, next) => {
    // One try for each connection, which is all that a proxy can count.
    if (greeted.has(socket.conn)) {
      return dropTransport(socket);
    }
    greeted.add(socket.conn);
    try {
      const viewer = await viewerOf(ctx, socket);
      await spendHandshake(viewer.id);
      const tables = await tablesOf(ctx.db, viewer.id).execute();
      const open = io.sockets.adapter.rooms.get(userRoom(viewer.id))?.size ?? 0;
      refuseIf(open >= MAX_SOCKETS_AN_ACCOUNT && TOO_MANY);
      await socket.join([
        userRoom(viewer.id),
        tokenRoom(viewer.tokenHash),
        ...tables.map(({tableId}) => tableRoom(tableId)),
      ]);
      next();
    } catch (error) {
      const {status, body} = describeTo(socket, error);
      if (status >= 500) {
        dropTransport(socket);
      }
      next(Object.assign(new Error(body.message), {data: body}));
    }
  });

  io.on('connection', socket => {
    const language = languageOf(socket);
    const inTurn = takeTurns();
    // A sign-out during the handshake found no socket to hang up on.
    viewerOf(ctx, socket).catch(error =>
      error instanceof Refusal
        ? socket.disconnect(true)
        : dropTransport(socket),
    );

    socket.on('message.send', async (...args) => {
      if (isClosing) {
        return;
      }
      const answering = inTurn(async () =>
        onMessageSend(ctx, await viewerOf(ctx, socket), language, args[0]),
      ).catch(error => describeTo(socket, error).body);
      inFlight.add(answering);
      const answer = await answering;
      inFlight.delete(answering);
      const acknowledge = args.at(-1);
      if (typeof acknowledge === 'function') {
        acknowledge(answer);
      }
    });
  });

  return async () => {
    isClosing = true;
    await Promise.all(inFlight);
    // Lets the last acknowledgements be written.
    await setImmediate();
    io.engine.close();
  };
};
