import sharp from 'sharp';
import {
  MAX_MEGAPIXELS,
  TOO_MANY_PIXELS,
  UNREADABLE_IMAGE,
} from '../../rules/accounts/avatars';
import {Refusal, refuseIf} from '../../rules/refusal';

const SIDE = 512;

// Checked first, so that no other decoder (SVG's, above all) ever sees an upload.
const SIGNATURES = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s;

const unreadable = () => {
  throw new Refusal(UNREADABLE_IMAGE);
};

/** A small upright square. sharp writes no metadata unless asked, so the photo's position is dropped. */
export const avatarFrom = async (file: Buffer) => {
  refuseIf(
    !SIGNATURES.test(file.toString('latin1', 0, 12)) && UNREADABLE_IMAGE,
  );
  const picture = sharp(file, {limitInputPixels: false, failOn: 'error'});
  const {width, height} = await picture.metadata().catch(unreadable);
  refuseIf(width * height > MAX_MEGAPIXELS * 1e6 && TOO_MANY_PIXELS);
  return picture
    .autoOrient()
    .resize(SIDE, SIDE)
    .flatten({background: 'white'})
    .jpeg({quality: 85})
    .timeout({seconds: 10})
    .toBuffer()
    .catch(unreadable);
};
