import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {preview} from 'vite';

const BUILDS = path.resolve('.cache/preview');
const SOURCE_FOLDERS = ['src', 'core/src', 'dev/web', 'server/src/catalog'];
const SOURCE_FILES = [
  'package-lock.json',
  'tailwind.config.js',
  'global.css',
  'core/palette.json',
];
const KEEP_UNUSED_MS = 60 * 60_000;

const hashSources = () => {
  const files = SOURCE_FOLDERS.flatMap(folder =>
    fs.readdirSync(folder, {recursive: true, withFileTypes: true}),
  )
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
  const hash = createHash('sha1');
  for (const file of [...SOURCE_FILES, ...files.sort()]) {
    hash.update(file).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
};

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

const dropUnusedBuilds = () =>
  fs
    .readdirSync(BUILDS)
    .map(name => path.join(BUILDS, name))
    .filter(folder => fs.statSync(folder).mtimeMs < Date.now() - KEEP_UNUSED_MS)
    .forEach(folder => fs.rmSync(folder, {recursive: true, force: true}));

export default async () => {
  const outDir = path.join(BUILDS, hashSources());
  if (!fs.existsSync(path.join(outDir, 'index.html'))) {
    build(outDir);
  }
  fs.utimesSync(outDir, new Date(), new Date());
  dropUnusedBuilds();

  const server = await preview({
    configFile: false,
    build: {outDir},
    preview: {port: 0},
  });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return () => server.close();
};
