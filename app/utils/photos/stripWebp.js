import { concatBytes, createDataView, encodeAscii, encodeUint32, readAscii } from './bytes.js';
import { buildOrientationExif, readExifOrientation } from './exifOrientation.js';

// A chunk is a four-byte type, a four-byte length, and the data padded to an even length. The file
// is one RIFF chunk that holds "WEBP" and the others. Numbers are little-endian.
const DATA_OFFSET = 8;
const FIRST_CHUNK_OFFSET = 12;

const PIXEL_CHUNK_TYPES = ['VP8 ', 'VP8L', 'ANMF'];
const ALLOWED_CHUNK_TYPES = [...PIXEL_CHUNK_TYPES, 'ALPH', 'ANIM', 'ICCP'];
const EXIF_FLAG = 0x08;
const XMP_FLAG = 0x04;
// Some encoders copy this identifier from JPEG.
const EXIF_IDENTIFIER = 'Exif\0\0';

const SIZE_READERS = {
  'VP8 ': (view) => [6, 8].map((offset) => view.getUint16(offset, true) & 0x3fff),
  VP8L: (view) => [0, 14].map((shift) => ((view.getUint32(1, true) >>> shift) & 0x3fff) + 1),
  VP8X: (view) => [3, 6].map((offset) => (view.getUint32(offset, true) >>> 8) + 1),
};

function readChunk(bytes, offset) {
  const dataEnd = offset + DATA_OFFSET + createDataView(bytes).getUint32(offset + 4, true);
  const end = dataEnd + (dataEnd % 2);
  if (end > bytes.length) {
    throw new RangeError(`WebP chunk at offset ${offset} is truncated.`);
  }
  const data = bytes.subarray(offset + DATA_OFFSET, dataEnd);
  return { type: readAscii(bytes, offset, 4), data, end };
}

function readChunks(bytes) {
  const fileEnd = readChunk(bytes, 0).end;
  const chunks = [];
  for (let offset = FIRST_CHUNK_OFFSET; offset < fileEnd; offset = chunks.at(-1).end) {
    chunks.push(readChunk(bytes, offset));
  }
  return chunks;
}

function buildChunk({ type, data }) {
  const padding = new Uint8Array(data.length % 2);
  return concatBytes([encodeAscii(type), encodeUint32(data.length).reverse(), data, padding]);
}

function readOrientation({ data }) {
  const hasIdentifier = readAscii(data, 0, EXIF_IDENTIFIER.length) === EXIF_IDENTIFIER;
  return readExifOrientation(data.subarray(hasIdentifier ? EXIF_IDENTIFIER.length : 0));
}

/** Returns the VP8X chunk, whose first byte says which metadata chunks follow. */
function updateFlags({ type, data }, orientation) {
  const flags = (data[0] & ~(EXIF_FLAG | XMP_FLAG)) | (orientation ? EXIF_FLAG : 0);
  return { type, data: concatBytes([[flags], data.subarray(1)]) };
}

/**
 * Returns `{bytes, width, height}` of the WebP reduced to its pixels, colors and orientation.
 * Throws a RangeError when the file is truncated or holds no image.
 */
export function stripWebp(bytes) {
  const chunks = readChunks(bytes);
  const [header] = chunks;
  const readSize = SIZE_READERS[header?.type];
  if (!readSize || !chunks.some(({ type }) => PIXEL_CHUNK_TYPES.includes(type))) {
    throw new RangeError('WebP has no header or no image chunk.');
  }
  const [width, height] = readSize(createDataView(header.data));
  const exifChunk = chunks.find(({ type }) => type === 'EXIF');
  const orientation = exifChunk ? readOrientation(exifChunk) : null;
  const keptChunks = [
    ...(header.type === 'VP8X' ? [updateFlags(header, orientation)] : []),
    ...chunks.filter(({ type }) => ALLOWED_CHUNK_TYPES.includes(type)),
    ...(orientation ? [{ type: 'EXIF', data: buildOrientationExif(orientation) }] : []),
  ];
  const data = concatBytes([encodeAscii('WEBP'), ...keptChunks.map(buildChunk)]);
  return { width, height, bytes: buildChunk({ type: 'RIFF', data }) };
}
