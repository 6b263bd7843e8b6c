import {reason} from '../refusal';

export const MAX_AVATAR_MEGABYTES = 8;
export const MAX_MEGAPIXELS = 30;

export const FILE_TOO_LARGE = reason(
  413,
  'too_large',
  `Essa foto passa de ${MAX_AVATAR_MEGABYTES} MB. Escolha uma menor.`,
  `That photo is over ${MAX_AVATAR_MEGABYTES} MB. Choose a smaller one.`,
);

export const TOO_MANY_PIXELS = reason(
  413,
  'too_large',
  `Essa foto passa de ${MAX_MEGAPIXELS} megapixels. Escolha uma menor.`,
  `That photo is over ${MAX_MEGAPIXELS} megapixels. Choose a smaller one.`,
);

export const UNREADABLE_IMAGE = reason(
  400,
  'unreadable_image',
  'Não deu para ler essa foto. Envie um arquivo JPEG, PNG, WebP ou GIF.',
  'That photo could not be read. Send a JPEG, PNG, WebP or GIF file.',
);
