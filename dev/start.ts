import {createServer} from 'vite';
import {launchServer} from './launch-server';

const start = async () => {
  // Exiting by hand runs the exit hook that stops the server.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => process.exit());
  }

  // When the server cannot start, it has already said why.
  const server = await launchServer({}, console.log).catch(() =>
    process.exit(1),
  );
  server.ended.then(([code]) => process.exit(code ?? 1));

  process.env.VITE_API_URL = server.url;
  const preview = await createServer({
    configFile: 'dev/web/vite.config.mts',
    logLevel: 'warn',
    server: {warmup: {clientFiles: ['./main.tsx']}},
  });
  await preview.listen();

  console.log(
    `\nApp  ${preview.resolvedUrls?.local[0]}  (Ctrl-C ends it all)\n`,
  );
};

start();
