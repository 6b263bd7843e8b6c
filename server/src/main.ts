import path from 'node:path';
import {pathToFileURL} from 'node:url';
import type {FastifyInstance} from 'fastify';
import type {Handed} from './context';
import {migrate} from './db/migrate';
import {BadSettings, readSettings, type Settings} from './settings';
import {smtpMail} from './smtp-mail';

const STOP_WITHIN_MS = 25_000;

const blame = (setting: keyof Settings) => (error: NodeJS.ErrnoException) => {
  throw new BadSettings(`${setting}: ${error.message || error.code}`);
};

const loadProvider = async (
  file: string,
): Promise<Pick<Handed, 'payments' | 'payouts'>> => {
  const adapter = await import(pathToFileURL(path.resolve(file)).href);
  const {payments, payouts} = await adapter.default();
  if (!payments || !payouts) {
    throw new Error('its default export must answer {payments, payouts}');
  }
  return {payments, payouts};
};

const stop = async (app: FastifyInstance) => {
  setTimeout(() => {
    app.log.error('stopped with work unfinished');
    process.exit(1);
  }, STOP_WITHIN_MS);
  await app.close();
  process.exit();
};

const start = async () => {
  const settings = readSettings(process.env);
  const provider = settings.PROVIDER_ADAPTER
    ? await loadProvider(settings.PROVIDER_ADAPTER).catch(
        blame('PROVIDER_ADAPTER'),
      )
    : {};
  await migrate(settings.DATABASE_URL).catch(blame('DATABASE_URL'));

  // It takes seconds to load, which a complaint about a setting need not wait for.
  const {buildServer} = await import('./server');
  const clock = {now: () => new Date()};
  const {app, scheduler, metrics} = buildServer({
    settings,
    clock,
    mail: smtpMail(settings),
    ...provider,
  });
  await scheduler.start();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => stop(app));
  }
  await app
    .listen({host: settings.HOST, port: settings.PORT})
    .catch(blame('PORT'));
  await metrics
    ?.listen({host: settings.METRICS_HOST, port: settings.METRICS_PORT})
    .catch(blame('METRICS_PORT'));
};

start().catch(error => {
  console.error(
    error instanceof BadSettings ? `Cannot start.\n${error.message}` : error,
  );
  process.exit(1);
});
