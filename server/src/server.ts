import {randomUUID} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import helmet from '@fastify/helmet';
import Fastify, {type FastifyBaseLogger} from 'fastify';
import type {Context, Handed} from './context';
import {openPool, queryBuildersOn} from './db/connection';
import {createLog} from './log';
import {buildMetricsServer} from './metrics/metrics';
import {pages} from './pages/pages';
import {guardRequests} from './routes/http/guard';
import {answerBadPath, answerErrors} from './routes/http/errors';
import {hangUpWhileClosing} from './routes/http/hang-up';
import {routes} from './routes/routes';
import {acceptSockets, createSockets} from './routes/socket/sockets';
import {createScheduler} from './scheduler/scheduler';
import {sweepLanes} from './scheduler/sweep';

const MAX_BODY_BYTES = 64 * 1024;
const GOODBYE_MS = 5000;

/** Builds the server from what it is handed. Listening and starting the scheduler are the caller's. */
export const buildServer = (handed: Handed) => {
  const {settings} = handed;
  const log = createLog(settings.LOG_LEVEL);
  const pool = openPool(
    settings.DATABASE_URL,
    settings.DATABASE_POOL_SIZE,
    log,
  );
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    frameworkErrors: answerBadPath,
    trustProxy: (_, hop) => hop < settings.TRUSTED_PROXIES,
  });
  const [db, sweepDb] = queryBuildersOn(pool, sweepLanes(settings));
  const ctx: Context = {
    ...handed,
    log,
    pool,
    db,
    io: createSockets(app.server, pool, log),
    wake: sweep => scheduler.wake(sweep),
  };
  const sweepCtx = {...ctx, db: sweepDb};
  const scheduler = createScheduler(sweepCtx);

  app.decorate('ctx', ctx);
  // Upgrading requests would break pages served over plain HTTP; HSTS covers the rest.
  app.register(helmet, {
    contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}},
  });
  guardRequests(app);
  answerErrors(app);
  const metrics = settings.METRICS_PORT ? buildMetricsServer(app) : undefined;
  app.register(routes);
  app.register(pages);
  app.addHook('preClose', acceptSockets(ctx));
  hangUpWhileClosing(app);

  const leaveDatabase = async () => {
    await scheduler.stop();
    await ctx.io.close();
    await pool.end();
  };
  app.addHook('onClose', async () => {
    await metrics?.close();
    await scheduler.finishSweeps();
    // A connection that died in silence never answers, and no work is left to wait for.
    await Promise.race([
      leaveDatabase(),
      pause(GOODBYE_MS, null, {ref: false}),
    ]);
  });
  return {app, ctx, sweepCtx, scheduler, metrics};
};
