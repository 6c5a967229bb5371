/** `detectImageFormat` reads at most this many leading bytes. */
export const IMAGE_SIGNATURE_LENGTH = 12;

const JPEG_SIGNATURE = '\xff\xd8\xff';
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const HEIC_SIGNATURE = /^.{4}ftyp(heic|heix|hevc|hevx|mif1|msf1)/s;

/** Returns 'jpeg', 'png', 'heic' or null from the leading `bytes` of a file. */
export function detectImageFormat(bytes) {
  const signature = String.fromCharCode(...bytes.subarray(0, IMAGE_SIGNATURE_LENGTH));
  if (signature.startsWith(JPEG_SIGNATURE)) {
    return 'jpeg';
  }
  if (signature.startsWith(PNG_SIGNATURE)) {
    return 'png';
  }
  return HEIC_SIGNATURE.test(signature) ? 'heic' : null;
}
