import {
  concatBytes,
  createDataView,
  encodeAscii,
  encodeUint16,
  encodeUint32,
  readAscii,
} from './bytes.js';

const TIFF_HEADER_LENGTH = 8;
const TIFF_MAGIC_NUMBER = 42;
const ENTRY_LENGTH = 12;
const ENTRY_VALUE_OFFSET = 8;
const ORIENTATION_TAG = 0x0112;
const SHORT_TYPE = 3;

/**
 * Returns the orientation (2 to 8) in the EXIF block `tiff`. Returns null when the pixels are
 * already upright or the block is malformed, since viewers then apply no rotation either.
 */
export function readExifOrientation(tiff) {
  if (tiff.length < TIFF_HEADER_LENGTH) {
    return null;
  }
  const view = createDataView(tiff);
  const isLittleEndian = readAscii(tiff, 0, 2) === 'II';
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entriesStart = directoryOffset + 2;
  if (entriesStart > tiff.length) {
    return null;
  }
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  const entriesEnd = Math.min(entriesStart + entryCount * ENTRY_LENGTH, tiff.length);

  for (let offset = entriesStart; offset + ENTRY_LENGTH <= entriesEnd; offset += ENTRY_LENGTH) {
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      const orientation =
        view.getUint16(offset + 2, isLittleEndian) === SHORT_TYPE
          ? view.getUint16(offset + ENTRY_VALUE_OFFSET, isLittleEndian)
          : view.getUint32(offset + ENTRY_VALUE_OFFSET, isLittleEndian);
      return orientation >= 2 && orientation <= 8 ? orientation : null;
    }
  }
  return null;
}

/** Builds a big-endian EXIF block whose only tag is `orientation`. */
export function buildOrientationExif(orientation) {
  return concatBytes([
    encodeAscii('MM'),
    encodeUint16(TIFF_MAGIC_NUMBER),
    encodeUint32(TIFF_HEADER_LENGTH), // directory offset
    encodeUint16(1), // entry count
    encodeUint16(ORIENTATION_TAG),
    encodeUint16(SHORT_TYPE),
    encodeUint32(1), // value count
    encodeUint16(orientation),
    encodeUint16(0), // value padding
    encodeUint32(0), // no next directory
  ]);
}
