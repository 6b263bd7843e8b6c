import Fastify, {type FastifyInstance} from 'fastify';
import {collectDefaultMetrics, Gauge, Histogram, Registry} from 'prom-client';
import {countQueues} from '../views/operator/queues';
import {readSweepLags, readUnfinishedMoney} from './backlog';

const MAX_COUNTED = 999;

const timeRequests = (app: FastifyInstance, registry: Registry) => {
  const latency = new Histogram({
    name: 'vairolar_request_duration_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', async ({method, routeOptions}, reply) => {
    const status = `${Math.floor(reply.statusCode / 100)}xx`;
    const route = routeOptions.url ?? 'unknown';
    latency.observe({method, route, status}, reply.elapsedTime / 1000);
  });
};

/** A server of its own, so that no path of the public one leads to the figures. */
export const buildMetricsServer = (app: FastifyInstance) => {
  const {ctx} = app;
  const registry = new Registry();
  collectDefaultMetrics({register: registry});
  timeRequests(app, registry);

  const gauge = (name: string, label: string, help: string) =>
    new Gauge({name, help, labelNames: [label], registers: [registry]});
  const lag = gauge(
    'vairolar_sweep_lag_seconds',
    'sweep',
    'How long the oldest due row has waited',
  );
  const amount = gauge(
    'vairolar_unfinished_money_cents',
    'kind',
    'Money that waits for the provider or an operator',
  );
  const age = gauge(
    'vairolar_unfinished_money_age_seconds',
    'kind',
    'How long the oldest of that money has waited',
  );
  const queue = gauge(
    'vairolar_operator_queue_length',
    'queue',
    `Cases that wait for an operator, counted up to ${MAX_COUNTED}`,
  );

  const readBacklog = async () => {
    for (const {name, seconds} of await readSweepLags(ctx)) {
      lag.labels(name).set(seconds);
    }
    for (const {name, cents, seconds} of await readUnfinishedMoney(ctx)) {
      amount.labels(name).set(cents);
      age.labels(name).set(seconds);
    }
    for (const {name, count} of await countQueues(ctx, MAX_COUNTED)) {
      queue.labels(name).set(count);
    }
  };

  const server = Fastify();
  server.get('/metrics', async (_, reply) => {
    // Latency matters most when the database is down, so it is still answered.
    await readBacklog().catch(err => {
      ctx.log.warn({err}, 'the backlog could not be measured');
      [lag, amount, age, queue].forEach(stale => stale.reset());
    });
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  return server;
};
