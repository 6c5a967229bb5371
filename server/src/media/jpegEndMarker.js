import { createHash } from 'node:crypto';
import sharp from 'sharp';

const START_OF_SCAN = Buffer.of(0xff, 0xda);
const END_OF_IMAGE = Buffer.of(0xff, 0xd9);
const FIRST_RESTART_CODE = 0xd0;
const LAST_COEFFICIENT = 63;

// Arbitrary scan data. It follows each restart marker too, in case the decoder waits for one.
const NOISE = Buffer.from(Array.from({ length: 254 }, (_, index) => (index * 167 + 213) % 255));
const FILLER = Buffer.concat([
  NOISE,
  ...Array.from({ length: 8 }, (_, index) => Buffer.of(0xff, FIRST_RESTART_CODE + index, ...NOISE)),
]);

/** A progressive image ends with a scan of the lowest bit of the last coefficient. */
function endsWithFinalScan(jpeg) {
  const scanOffset = jpeg.lastIndexOf(START_OF_SCAN);
  const headerEnd = scanOffset + START_OF_SCAN.length + jpeg.readUInt16BE(scanOffset + 2);
  return jpeg[headerEnd - 2] === LAST_COEFFICIENT && (jpeg[headerEnd - 1] & 0x0f) === 0;
}

async function hashPixels(jpeg) {
  const pixels = await sharp(jpeg, { failOn: 'error' }).raw().toBuffer();
  return createHash('sha1').update(pixels).digest('hex');
}

/**
 * Returns `jpeg` with an end marker, which some phones' panoramas lack. Throws a RangeError when
 * the image data is cut off too: the decoder then reads on, so that filler changes the pixels.
 */
export async function restoreEndMarker(jpeg, { isProgressive }) {
  const restoredJpeg = Buffer.concat([jpeg, END_OF_IMAGE]);
  const filledJpeg = Buffer.concat([jpeg, FILLER, END_OF_IMAGE]);
  const lacksScans = isProgressive && !endsWithFinalScan(jpeg);
  if (lacksScans || (await hashPixels(restoredJpeg)) !== (await hashPixels(filledJpeg))) {
    throw new RangeError(`JPEG is truncated at ${jpeg.length} bytes.`);
  }
  return restoredJpeg;
}
