import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {transformAsync} from '@babel/core';
import manifest from 'react-native-worklets/package.json' with {type: 'json'};
import type {Plugin} from 'vite';

const APP_SOURCE = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;
const ANIMATED_LIBRARIES =
  /node_modules\/(react-native-(reanimated|keyboard-controller)|@gorhom\/bottom-sheet)\/.*\.js$/;
const MAY_HOLD_WORKLETS =
  /['"]worklet['"]|react-native-(reanimated|gesture-handler)/;

const compile = async (code: string, filename: string) => {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  });
  return result?.code ?? code;
};

/** Reanimated needs its Babel step in a browser too. Babel is slow, so results are kept. */
export const worklets = (cacheDir: string): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: [APP_SOURCE, ANIMATED_LIBRARIES], code: MAY_HOLD_WORKLETS},
    async handler(code, id) {
      const hash = createHash('sha1').update(manifest.version + id + code);
      const cached = path.join(cacheDir, hash.digest('hex'));
      if (!existsSync(cached)) {
        // Renaming keeps another build from reading half a file.
        const draft = path.join(cacheDir, randomUUID());
        await mkdir(cacheDir, {recursive: true});
        await writeFile(draft, await compile(code, id));
        await rename(draft, cached);
      }
      return {code: await readFile(cached, 'utf8'), map: null};
    },
  },
});
