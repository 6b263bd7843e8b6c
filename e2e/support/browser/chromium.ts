import {existsSync} from 'node:fs';
import path from 'node:path';

// The headless shell opens a page for a fifth of the work.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const findChromium = () => {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap(name => folders.map(folder => path.join(folder, name))).find(
      existsSync,
    );
  if (!found) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return found;
};
