// Entry of the child process that encodes one photo. Its arguments are the file's path and format.
// It sends its parent the result of `encodePhoto`, or null when the file cannot be decoded.
import { readFile } from 'node:fs/promises';
import { encodePhoto } from './encodePhoto.js';
import { isHeicTruncated } from './heicBoxes.js';

// The npm build of sharp has no HEVC decoder.
async function encodeHeicPhoto(filePath) {
  const buffer = await readFile(filePath);
  if (isHeicTruncated(buffer)) {
    return null;
  }
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer });
  return encodePhoto(data, { width, height, channels: 4 });
}

const [filePath, format] = process.argv.slice(2);
const encodeFile = format === 'heic' ? encodeHeicPhoto : encodePhoto;
const jpegsBySize = await encodeFile(filePath).catch(() => null);
process.send(jpegsBySize, () => process.exit());
