// Entry of the child process that converts one photo. Its arguments are the file's path and format.
// It sends its parent `{jpegsBySize}` or `{failure}`, where `failure` is 'damaged' or 'too_large'.
import { readFile } from 'node:fs/promises';
import { MAX_UPLOAD_PIXELS } from '@scanline-scout/common/limits.js';
import sharp from 'sharp';
import { isHeicTruncated } from './heicBoxes.js';
import { PHOTO_SIZES } from './photoSizes.js';

const JPEG_QUALITY = 82;

// No image is read twice, and one libvips thread leaves the other cores to the server.
sharp.cache(false);
sharp.concurrency(1);

// The npm build of sharp reads a HEIC header, but has no HEVC decoder.
async function decodeHeicFile(filePath) {
  const buffer = await readFile(filePath);
  if (isHeicTruncated(buffer)) {
    throw new RangeError(`HEIC file ${filePath} is truncated.`);
  }
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function encodeJpeg(image, resizeOptions) {
  return image
    .resize({ ...resizeOptions, withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

async function encodeFile(filePath, format) {
  // Some phone cameras write valid images that raise decoder warnings.
  const source = sharp(filePath, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await source.metadata();
  if (width * height > MAX_UPLOAD_PIXELS) {
    return { failure: 'too_large' };
  }
  const image = format === 'heic' ? await decodeHeicFile(filePath) : source;
  const uprightImage = image.autoOrient().flatten({ background: 'white' });
  const full = await encodeJpeg(uprightImage, PHOTO_SIZES.full);
  const card = await encodeJpeg(sharp(full), PHOTO_SIZES.card);
  const pin = await encodeJpeg(sharp(card), PHOTO_SIZES.pin);
  return { jpegsBySize: { full, card, pin } };
}

const [filePath, format] = process.argv.slice(2);
const result = await encodeFile(filePath, format).catch(() => ({ failure: 'damaged' }));
process.send(result, () => process.exit());
