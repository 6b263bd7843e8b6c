import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {preview, type Plugin} from 'vite';

/** A development build, because only that one prints React's warnings. */
const build = (outDir: string) =>
  execFileSync(
    'node_modules/.bin/vite',
    [
      'build',
      '--config=dev/web/vite.config.mts',
      '--mode=development',
      '--logLevel=error',
      `--outDir=${outDir}`,
    ],
    {stdio: 'inherit', env: {...process.env, NODE_ENV: 'development'}},
  );

/** Zipping the bundle again for every page would take longer than sending it. */
const uncompressed: Plugin = {
  name: 'uncompressed',
  configurePreviewServer: ({middlewares}) => {
    middlewares.use((request, _, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

export default async () => {
  const outDir = fs.mkdtempSync(path.join(tmpdir(), 'vairolar-preview-'));
  build(outDir);

  const server = await preview({
    configFile: false,
    plugins: [uncompressed],
    build: {outDir},
    preview: {port: 0},
  });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return async () => {
    await server.close();
    fs.rmSync(outDir, {recursive: true});
  };
};
