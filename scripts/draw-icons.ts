// Redraws the native icons, splash screen and colours from the logo and the palette.
import {execFileSync} from 'node:child_process';
import {mkdir, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import palette from '@vairolar/core/palette.json';
import sharp from 'sharp';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/VaiRolar/Images.xcassets/AppIcon.appiconset';
const LOGO_SIZE = 96;
const SPLASH_LOGO_WIDTH = 128;
const LAUNCHER_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const {accent, 'on-accent': onAccent} = palette.light;

const save = async (file: string, content: string | Buffer) => {
  await mkdir(dirname(file), {recursive: true});
  await writeFile(file, content);
};

const picture = (paths: string[], scale: number, ground = '') => {
  const margin = (LOGO_SIZE * (1 - scale)) / 2;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}" fill="${accent}">
      ${ground}
      <path transform="translate(${margin} ${margin}) scale(${scale})" fill="${onAccent}" fill-rule="evenodd" d="${paths.join('')}"/>
    </svg>`),
  ).png();
};

const vectorDrawable = (paths: string[], dp: number, scale: number) =>
  `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${LOGO_SIZE}" android:viewportHeight="${LOGO_SIZE}">
    <group android:pivotX="${LOGO_SIZE / 2}" android:pivotY="${LOGO_SIZE / 2}" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:fillColor="${onAccent}" android:fillType="evenOdd" android:pathData="${paths.join('')}" />
    </group>
</vector>
`;

const colorResources = (colors: typeof palette.light) => `<resources>
    <color name="accent">${colors.accent}</color>
    <color name="page">${colors.page}</color>
</resources>
`;

const drawAndroid = async (paths: string[]) => {
  // Launchers may crop all but the middle 66 of an adaptive icon's 108 dp.
  await save(
    `${ANDROID}/drawable/ic_launcher_foreground.xml`,
    vectorDrawable(paths, 108, 0.5),
  );
  await save(
    `${ANDROID}/drawable/ic_notification.xml`,
    vectorDrawable(paths, 24, 0.94),
  );
  await save(`${ANDROID}/values/palette.xml`, colorResources(palette.light));
  await save(
    `${ANDROID}/values-night/palette.xml`,
    colorResources(palette.dark),
  );

  // Android 7 has no adaptive icons.
  for (const [density, pixels] of Object.entries(LAUNCHER_PIXELS)) {
    const icon = picture(paths, 0.7, '<circle cx="50%" cy="50%" r="46%"/>');
    await save(
      `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      await icon.resize(pixels).toBuffer(),
    );
  }
};

// The App Store refuses an icon with an alpha channel.
const drawIos = (paths: string[]) =>
  picture(paths, 0.76, '<rect width="100%" height="100%"/>')
    .removeAlpha()
    .toFile(`${IOS}/AppIcon.png`);

const drawSplash = async (paths: string[]) => {
  const folder = await mkdtemp(join(tmpdir(), 'vai-rolar-splash-'));
  const logo = join(folder, 'logo.png');
  try {
    await picture(paths, 1).toFile(logo);
    execFileSync(
      'node_modules/.bin/react-native-bootsplash',
      [
        'generate',
        logo,
        '--platforms=android,ios',
        `--background=${accent}`,
        `--logo-width=${SPLASH_LOGO_WIDTH}`,
        `--assets-output=${join(folder, 'unused')}`,
      ],
      {stdio: 'inherit'},
    );
  } finally {
    await rm(folder, {recursive: true});
  }
};

const main = async () => {
  const logo = await readFile('src/assets/brand/logo.svg', 'utf8');
  const paths = logo.match(/(?<= d=")[^"]+/g) ?? [];
  await save('server/assets/logo.svg', logo);
  await drawAndroid(paths);
  await drawIos(paths);
  await drawSplash(paths);
};

main();
