import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

/** What production insists on, apart from the database and the mail server. */
const SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://vairolar.invalid',
  SECRET_KEY: 'for these tests only, and no secret at all',
  MAIL_FROM: 'avisos@example.com',
  COMPANY_NAME: 'Vai Rolar Jogos Ltda.',
  COMPANY_CONTACT: 'contato@example.com',
  PROVIDER_ADAPTER: '',
  LOG_LEVEL: 'info',
};

/** Runs the production entry, and settles once it listens. Rejects with what it said if it ends first. */
export const startProduction = async (settings, onLine = _line => {}) => {
  const child = spawn(
    process.execPath,
    ['--max-old-space-size=512', '--import', 'tsx', 'server/src/main.ts'],
    {env: {...process.env, ...SETTINGS, ...settings}},
  );
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const ended = once(child, 'close').finally(() => process.off('exit', kill));
  let complaints = '';
  createInterface(child.stderr).on('line', line => {
    complaints += `${line}\n`;
    onLine(line);
  });

  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      onLine(line);
      const address = /Server listening at (http[^"]+)/.exec(line)?.[1];
      if (address) {
        resolve(address);
      }
    });
    ended.then(([exitCode]) =>
      reject(Object.assign(new Error(complaints), {exitCode})),
    );
  });

  return {
    url,
    isAlive: () => child.exitCode === null && child.signalCode === null,
    complaints: () => complaints,
    /** Answers the exit code. */
    end: async signal => {
      child.kill(signal);
      return (await ended)[0];
    },
  };
};
