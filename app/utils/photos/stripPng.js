import { concatBytes, createDataView, encodeAscii, encodeUint32, readAscii } from './bytes.js';
import { buildOrientationExif, readExifOrientation } from './exifOrientation.js';

const SIGNATURE_LENGTH = 8;
// A chunk is a four-byte data length, a four-byte type, the data, and a checksum.
const DATA_OFFSET = 8;
const CHECKSUM_LENGTH = 4;
const CRC32_POLYNOMIAL = 0xedb88320;

const PIXEL_CHUNK_TYPES = ['PLTE', 'tRNS', 'IDAT', 'IEND'];
const COLOR_CHUNK_TYPES = ['cHRM', 'cICP', 'gAMA', 'iCCP', 'sBIT', 'sRGB'];
const ALLOWED_CHUNK_TYPES = [...PIXEL_CHUNK_TYPES, ...COLOR_CHUNK_TYPES];

/** Returns each `{type, data, bytes}` up to and including the IEND chunk. */
function readChunks(bytes) {
  const view = createDataView(bytes);
  const chunks = [];
  let offset = SIGNATURE_LENGTH;
  while (chunks.at(-1)?.type !== 'IEND') {
    const dataEnd = offset + DATA_OFFSET + view.getUint32(offset);
    const chunkEnd = dataEnd + CHECKSUM_LENGTH;
    if (chunkEnd > bytes.length) {
      throw new RangeError(`PNG chunk at offset ${offset} is truncated.`);
    }
    chunks.push({
      type: readAscii(bytes, offset + 4, 4),
      data: bytes.subarray(offset + DATA_OFFSET, dataEnd),
      bytes: bytes.subarray(offset, chunkEnd),
    });
    offset = chunkEnd;
  }
  return chunks;
}

function computeCrc32(bytes) {
  let checksum = ~0;
  for (const byte of bytes) {
    checksum ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      checksum = checksum & 1 ? (checksum >>> 1) ^ CRC32_POLYNOMIAL : checksum >>> 1;
    }
  }
  return ~checksum;
}

function buildOrientationChunk(orientation) {
  const data = buildOrientationExif(orientation);
  const typeAndData = concatBytes([encodeAscii('eXIf'), data]);
  const checksum = computeCrc32(typeAndData);
  return concatBytes([encodeUint32(data.length), typeAndData, encodeUint32(checksum)]);
}

/**
 * Returns `{bytes, width, height}` of the PNG reduced to its pixels, colors and orientation.
 * Throws a RangeError when the file is truncated or holds no image.
 */
export function stripPng(bytes) {
  const [header, ...chunks] = readChunks(bytes);
  if (header.type !== 'IHDR' || !chunks.some(({ type }) => type === 'IDAT')) {
    throw new RangeError('PNG has no IHDR or no IDAT chunk.');
  }
  const headerView = createDataView(header.data);
  const exifChunk = chunks.find(({ type }) => type === 'eXIf');
  const orientation = exifChunk ? readExifOrientation(exifChunk.data) : null;
  const allowedChunks = chunks.filter(({ type }) => ALLOWED_CHUNK_TYPES.includes(type));

  return {
    width: headerView.getUint32(0),
    height: headerView.getUint32(4),
    bytes: concatBytes([
      bytes.subarray(0, SIGNATURE_LENGTH),
      header.bytes,
      ...(orientation ? [buildOrientationChunk(orientation)] : []),
      ...allowedChunks.map((chunk) => chunk.bytes),
    ]),
  };
}
