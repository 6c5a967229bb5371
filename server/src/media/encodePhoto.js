// Runs in the child processes of convertPhoto.js.
import { readFile } from 'node:fs/promises';
import { MAX_UPLOAD_PIXELS } from '@scanline-scout/common/limits.js';
import sharp from 'sharp';
import { isHeicTruncated } from './heicBoxes.js';
import { restoreEndMarker } from './jpegEndMarker.js';
import { PHOTO_SIZES } from './photoSizes.js';

const JPEG_QUALITY = 82;
// Some phone cameras write valid images that raise decoder warnings.
const INPUT_OPTIONS = { failOn: 'error', limitInputPixels: false };

// No image is read twice, and one libvips thread leaves the other cores to the server.
sharp.cache(false);
sharp.concurrency(1);

// The npm build of sharp reads a HEIC header, but has no HEVC decoder.
async function decodeHeicImage(buffer) {
  if (isHeicTruncated(buffer)) {
    throw new RangeError(`HEIC is truncated at ${buffer.length} bytes.`);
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

async function encodeSizes(image) {
  const uprightImage = image.autoOrient().flatten({ background: 'white' });
  const full = await encodeJpeg(uprightImage, PHOTO_SIZES.full);
  const card = await encodeJpeg(sharp(full), PHOTO_SIZES.card);
  const pin = await encodeJpeg(sharp(card), PHOTO_SIZES.pin);
  return { jpegsBySize: { full, card, pin } };
}

async function encodeFile(filePath, format) {
  const buffer = await readFile(filePath);
  const source = sharp(buffer, INPUT_OPTIONS);
  const metadata = await source.metadata();
  if (metadata.width * metadata.height > MAX_UPLOAD_PIXELS) {
    return { failure: 'too_large' };
  }
  try {
    return await encodeSizes(format === 'heic' ? await decodeHeicImage(buffer) : source);
  } catch (error) {
    if (format !== 'jpeg') {
      throw error;
    }
    return encodeSizes(sharp(await restoreEndMarker(buffer, metadata), INPUT_OPTIONS));
  }
}

/** Returns `{jpegsBySize}` or `{failure}`, where `failure` is 'damaged' or 'too_large'. */
export default function encodePhoto({ filePath, format }) {
  return encodeFile(filePath, format).catch(() => ({ failure: 'damaged' }));
}
