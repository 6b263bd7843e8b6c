const {execFileSync} = require('node:child_process');
const {createHash} = require('node:crypto');
const {readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {cssToReactNativeRuntime} = require('react-native-css-interop/css-to-rn');

/** Compiles global.css as Metro does, so that tests see a phone's styles. */
module.exports = {
  // Tailwind's output depends on every class that the source names.
  getCacheKey: (css, _file, {config: {rootDir}}) => {
    const sources = readdirSync(path.join(rootDir, 'src'), {recursive: true})
      .filter(file => /\.tsx?$/.test(file))
      .map(file => path.join('src', file));
    const hash = createHash('sha1').update(css);
    for (const file of [
      'tailwind.config.js',
      'core/palette.json',
      ...sources,
    ]) {
      hash.update(readFileSync(path.join(rootDir, file)));
    }
    return hash.digest('hex');
  },

  process: (_css, file, {config: {rootDir}}) => {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '--input', file],
      {
        cwd: rootDir,
        env: {...process.env, NATIVEWIND_OS: 'ios'},
        stdio: ['ignore', 'pipe', 'pipe'],
      },
    );
    const styles = cssToReactNativeRuntime(css, {
      inlineRem: 16,
      ignorePropertyWarningRegex: ['^--tw-'],
      grouping: ['^group(/.*)?'],
    });
    return {
      code: `require('nativewind').StyleSheet.registerCompiled(${JSON.stringify(styles)});`,
    };
  },
};
