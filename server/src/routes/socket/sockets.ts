import type {Server as HttpServer} from 'node:http';
import {createAdapter} from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type {Logger} from 'pino';
import {Server} from 'socket.io';
import type {Context, Sockets} from '../../context';
import {authenticate} from '../../flows/accounts/authenticate';
import {tokenRoom, userRoom} from '../../notices/rooms';
import {describeError} from '../http/errors';
import {languageIn} from '../http/language';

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

export const acceptSockets = (ctx: Context) =>
  ctx.io.use(async (socket, next) => {
    const {auth, headers} = socket.handshake;
    const language = languageIn(auth.language ?? headers['accept-language']);
    try {
      const viewer = await authenticate(
        ctx,
        typeof auth.token === 'string' ? auth.token : '',
      );
      await socket.join([userRoom(viewer.id), tokenRoom(viewer.tokenHash)]);
      next();
    } catch (error) {
      const {body} = describeError(error, language, ctx.log);
      next(Object.assign(new Error(body.message), {data: body}));
    }
  });
