// Builds both release bundles as the native projects would, and checks what is in them.
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join, relative} from 'node:path';
import {promisify} from 'node:util';
import ts from 'typescript';

type Source = {path: string; text: string};

const MAX_BYTECODE_BYTES = 5_500_000;
const REQUIRED_LIBRARIES = [
  '@gorhom/bottom-sheet',
  '@react-native-community/geolocation',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/flash-list',
  'axios',
  'date-fns',
  'react-i18next',
  'react-native-gesture-handler',
  'react-native-image-picker',
  'react-native-keyboard-controller',
  'react-native-maps',
  'react-native-mmkv-storage',
  'react-native-qrcode-svg',
  'react-native-safe-area-context',
  'react-native-share',
  'react-native-skeleton-placeholder',
  'react-native-view-shot',
  'react-native-webview',
  'socket.io-client',
];
const NEVER_SHIPPED =
  /^(dev|e2e|__tests__|bench|scripts|server)\/|node_modules\/(@notifee|@testing-library|@date-fns\/tz)\//;
const OUR_CODE = /^(src|core\/src)\/.*\.tsx?$/;
const MISSING_FROM_HERMES =
  /^Intl\.(PluralRules|RelativeTimeFormat|ListFormat|Segmenter|DisplayNames|DurationFormat|Locale)$|^crypto\.(randomUUID|subtle)$|^(Buffer|WebAssembly)$|\.toSorted$/;
// Hermes publishes no compiler for Linux on Arm.
const HERMESC_FOLDERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

const run = promisify(execFile);
const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

const buildBundle = async (
  platform: string,
  bundle: string,
): Promise<Source[]> => {
  await run(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      '--config=scripts/bundles/metro.config.js',
      '--max-workers=1',
    ],
    {
      env: {
        ...process.env,
        API_URL: 'https://api.example.com',
        BUNDLES_FOLDER: dirname(bundle),
      },
    },
  );
  const map: {sources: string[]; sourcesContent: string[]} = JSON.parse(
    await readFile(`${bundle}.map`, 'utf8'),
  );
  return map.sources.map((path, index) => ({
    path: relative('.', path),
    text: map.sourcesContent[index] ?? '',
  }));
};

const findMissingFromHermes = ({path, text}: Source) => {
  const file = ts.createSourceFile(path, text, ts.ScriptTarget.Latest);
  const faults: string[] = [];
  const visit = (node: ts.Node) => {
    const named = ts.isIdentifier(node) || ts.isPropertyAccessExpression(node);
    if (named && MISSING_FROM_HERMES.test(node.getText(file))) {
      faults.push(`${path} uses ${node.getText(file)}, which Hermes lacks`);
    }
    node.forEachChild(visit);
  };
  visit(file);
  return faults;
};

const checkSources = (sources: Source[]) => [
  ...sources
    .filter(({path}) => NEVER_SHIPPED.test(path))
    .map(({path}) => `${path} must not ship`),
  ...REQUIRED_LIBRARIES.filter(
    name => !sources.some(({path}) => path.includes(`node_modules/${name}/`)),
  ).map(name => `${name} is not in the bundle`),
  ...sources
    .filter(({path}) => OUR_CODE.test(path))
    .flatMap(findMissingFromHermes),
  // Any Metro that starts meanwhile empties NativeWind's compiled styles.
  ...(sources.some(
    ({path, text}) => path.includes('css-interop/.cache/') && text,
  )
    ? []
    : ['the styles are missing; did another Metro start during the build?']),
];

const checkBytecode = async (platform: string, bundle: string) => {
  const script = `${platform}: ${megabytes((await stat(bundle)).size)} of JavaScript`;
  const folder = HERMESC_FOLDERS[`${process.platform}-${process.arch}`];
  if (!folder) {
    console.warn(
      `${script}; bytecode NOT checked, as hermesc does not run here`,
    );
    return [];
  }
  const hermesc = `node_modules/hermes-compiler/hermesc/${folder}/hermesc`;
  // The bundles are nearly the same, and optimizing takes six times as long as compiling.
  const isWeighed = platform === 'android';
  await run(hermesc, [
    '-w',
    '-emit-binary',
    ...(isWeighed ? ['-O', '-output-source-map'] : ['-O0']),
    `-out=${bundle}.hbc`,
    bundle,
  ]);
  if (!isWeighed) {
    console.log(`${script}, which compiles to bytecode`);
    return [];
  }
  const {size} = await stat(`${bundle}.hbc`);
  console.log(`${script}, ${megabytes(size)} of bytecode`);
  return size > MAX_BYTECODE_BYTES
    ? [`the bytecode is over ${megabytes(MAX_BYTECODE_BYTES)}`]
    : [];
};

const checkPlatform = async (platform: string, folder: string) => {
  const bundle = join(folder, `${platform}.js`);
  const faults: string[] = [];
  try {
    faults.push(...checkSources(await buildBundle(platform, bundle)));
    faults.push(...(await checkBytecode(platform, bundle)));
  } catch (error) {
    faults.push(String(error));
  }
  for (const fault of faults) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
};

const main = async () => {
  const folder = await mkdtemp(join(tmpdir(), 'vai-rolar-bundles-'));
  await checkPlatform('android', folder);
  await checkPlatform('ios', folder);
  await rm(folder, {recursive: true});
};

main();
