import {readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type {TableWords} from './word-table';

export const PREVIEW_SIZE = {width: 1200, height: 630};

const MARGIN = 64;
const FONTS = {
  'Sora Bold': 'Sora-Bold.ttf',
  'Inter Semi-Bold': 'Inter-SemiBold.ttf',
  Inter: 'Inter-Regular.ttf',
};

const asset = (name: string) =>
  path.join(import.meta.dirname, '../../../assets', name);

// Our fonts lack emoji and other scripts, and a server may have no others.
const drawable = (text: string) =>
  text.replace(/[^!-~¡-¬®-ž–—‘’“”•…−]+/g, ' ').trim();

/** Seats are left out: a messenger keeps the picture long after they change. */
export const previewOf = (words: TableWords) => ({
  color: words.color,
  system: drawable(words.system) || 'RPG',
  title: drawable(words.title) || 'Vai Rolar',
  when: [words.when, words.zone].filter(Boolean).join(' · '),
  terms: drawable(`${words.where} · ${words.price}`),
});
export type Preview = ReturnType<typeof previewOf>;

type Box = {width: number; height: number};

/** White text at `size`, or as much smaller as it takes to fit the box. */
const letter = async (
  text: string,
  font: keyof typeof FONTS,
  size: number,
  {width, height}: Box,
) => {
  // sharp reads the text as Pango markup.
  const escaped = text.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`);
  const draw = (fit?: Box) =>
    sharp({
      text: {
        text: `<span foreground="white">${escaped}</span>`,
        font: `${font} ${size}`,
        fontfile: asset(FONTS[font]),
        wrap: 'word-char',
        rgba: true,
        width,
        ...fit,
      },
    })
      .raw()
      .toBuffer({resolveWithObject: true});
  const whole = await draw();
  const {data, info} =
    whole.info.height > height ? await draw({width, height}) : whole;
  return {
    input: data,
    raw: {width: info.width, height: info.height, channels: info.channels},
    left: MARGIN,
  };
};

/** The logo, rising like a sun over mountains, as the die does on the app's cards. */
const scene = (color: string, logo: string) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${PREVIEW_SIZE.width}" height="${PREVIEW_SIZE.height}" color="white">
    <rect width="100%" height="100%" fill="${color}"/>
    ${[190, 270, 360, 470].map(radius => `<circle cx="990" cy="230" r="${radius}" fill="white" opacity=".05"/>`).join('')}
    <svg x="845" y="85" width="290" height="290">${logo}</svg>
    <path d="M0 440 90 410 170 448 330 428 520 462 720 420 810 440 900 384 980 424 1090 350 1140 386 1200 340V630H0Z" opacity=".24"/>
    <path d="M0 474 130 456 260 478 460 466 660 480 820 458 940 474 1080 430 1200 462V630H0Z" opacity=".36"/>
  </svg>`;

export const drawPreview = async (preview: Preview) => {
  const besideLogo = 740;
  const line = {width: PREVIEW_SIZE.width - 2 * MARGIN, height: 44};
  const [logo, brand, system, title, when, terms] = await Promise.all([
    readFile(asset('logo.svg'), 'utf8'),
    letter('Vai Rolar', 'Sora Bold', 36, line),
    letter(preview.system, 'Inter Semi-Bold', 34, {...line, width: besideLogo}),
    letter(preview.title, 'Sora Bold', 76, {width: besideLogo, height: 200}),
    letter(preview.when, 'Inter Semi-Bold', 31, line),
    letter(preview.terms, 'Inter', 31, line),
  ]);
  const titleTop = Math.round(290 - title.raw.height / 2);
  return sharp(Buffer.from(scene(preview.color, logo)))
    .composite([
      {...brand, top: 56},
      {...system, top: titleTop - 56},
      {...title, top: titleTop},
      {...when, top: 510},
      {...terms, top: 560},
    ])
    .png()
    .toBuffer();
};
