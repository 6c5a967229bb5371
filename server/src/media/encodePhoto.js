import { MAX_UPLOAD_PIXELS } from '@scanline-scout/common/limits.js';
import sharp from 'sharp';
import { PHOTO_SIZES } from './photoSizes.js';

const JPEG_QUALITY = 82;

// No image is read twice, and one libvips thread leaves the other cores to requests.
sharp.cache(false);
sharp.concurrency(1);

function encodeSize(image, resizeOptions) {
  return image
    .resize({ ...resizeOptions, withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/**
 * Returns upright sRGB JPEGs without metadata, as `{full, card, pin}`. `input` is a file path, or
 * pixels described by `raw`.
 */
export async function encodePhoto(input, raw) {
  // Some phone cameras write valid images that raise decoder warnings.
  const image = sharp(input, { raw, failOn: 'error', limitInputPixels: MAX_UPLOAD_PIXELS })
    .autoOrient()
    .flatten({ background: 'white' });
  const full = await encodeSize(image, PHOTO_SIZES.full);
  const card = await encodeSize(sharp(full), PHOTO_SIZES.card);
  const pin = await encodeSize(sharp(full), PHOTO_SIZES.pin);
  return { full, card, pin };
}
