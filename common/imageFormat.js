/** `detectImageFormat` reads at most this many leading bytes. */
export const IMAGE_SIGNATURE_LENGTH = 12;

const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG\r\n.\n/,
  webp: /^RIFF.{4}WEBP/s,
  heic: /^.{4}ftyp(heic|heix|hevc|hevx|mif1|msf1)/s,
};

/** Returns 'jpeg', 'png', 'webp', 'heic' or null from the leading `bytes` of a file. */
export function detectImageFormat(bytes) {
  const signature = String.fromCharCode(...bytes.subarray(0, IMAGE_SIGNATURE_LENGTH));
  return Object.keys(SIGNATURES).find((format) => SIGNATURES[format].test(signature)) ?? null;
}
