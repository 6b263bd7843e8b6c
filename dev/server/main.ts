import {BadSettings} from '../../server/src/settings';
import {smtpMail} from '../../server/src/smtp-mail';
import {allowPreview} from './allow-preview';
import {devDatabaseUrl, prepareDatabase} from './database';
import {loadDemoData} from './demo/load-demo-data';
import {loadOnce} from './demo/load-once';
import {devRoutes} from './dev-routes';
import {devSettings, TEST_LOGINS} from './dev-settings';
import {openDevStore} from './dev-store';
import {codeIn, startMailCatcher} from './mail-catcher';
import {createMovableClock} from './movable-clock';
import {buildStandInServer} from './stand-in-server';

const start = async () => {
  const catcher = await startMailCatcher(letter => {
    if (codeIn(letter)) {
      console.log(`Code for ${letter.to}: ${codeIn(letter)}`);
    }
  });
  const settings = devSettings({
    ...process.env,
    DATABASE_URL: devDatabaseUrl(),
    SMTP_URL: `${catcher.url}?pool=true`,
  });
  await prepareDatabase(settings.DATABASE_URL).catch(error => {
    throw new BadSettings(
      `Cannot use PostgreSQL at ${new URL(settings.DATABASE_URL).host}: ${error.message || error.code}\n` +
        'Start a PostgreSQL server, or set DATABASE_URL=postgres://user:password@host:5432/vairolar_dev',
    );
  });
  const store = await openDevStore(settings.DATABASE_URL);
  const withDemo = process.env.DEMO_DATA !== 'off';
  await loadOnce(
    store,
    withDemo ? () => loadDemoData(settings, store) : undefined,
  );

  const clock = await createMovableClock(store);
  const server = buildStandInServer(
    {settings, clock, mail: smtpMail(settings)},
    store,
  );
  const {app, scheduler} = server;
  allowPreview(server);
  app.register(devRoutes(server, clock, catcher.letters));
  await scheduler.start();
  const {port} = new URL(
    await app.listen({host: settings.HOST, port: settings.PORT}),
  );
  if (!process.env.PUBLIC_URL) {
    settings.PUBLIC_URL = `http://localhost:${port}`;
  }

  for (const [role, email] of withDemo ? Object.entries(TEST_LOGINS) : []) {
    console.log(`${role} login: ${email}`);
  }
  console.log(
    `Dev controls  http://localhost:${port}/dev\nAPI  http://localhost:${port}`,
  );
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close().then(() => process.exit()));
  }
};

start().catch(error => {
  console.error(error instanceof BadSettings ? error.message : error);
  process.exit(1);
});
