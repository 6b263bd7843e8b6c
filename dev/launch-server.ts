import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

/** Runs the dev server in a process of its own, and settles once it listens. */
export const launchServer = async (
  settings: Record<string, string>,
  onLine: (line: string) => void,
) => {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/main.ts'],
    {env: {...process.env, ...settings}, stdio: ['ignore', 'pipe', 'pipe']},
  );
  process.once('exit', () => child.kill());
  const ended = once(child, 'close');

  createInterface(child.stderr).on('line', onLine);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      onLine(line);
      const address = /API +(http\S+)/.exec(line)?.[1];
      if (address) {
        resolve(address);
      }
    });
    ended.then(
      () => reject(new Error('The dev server did not start.')),
      reject,
    );
  });

  const stop = async () => {
    child.kill();
    await ended;
  };
  return {url, ended, stop};
};
