import { concatBytes, createDataView, encodeAscii, encodeUint16, readAscii } from './bytes.js';
import { buildOrientationExif, readExifOrientation } from './exifOrientation.js';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xffd8;
const END_OF_IMAGE = 0xffd9;
const START_OF_SCAN = 0xffda;
// Baseline, extended and progressive frames.
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
// Huffman tables, quantization tables and the restart interval.
const TABLE_MARKERS = [0xffc4, 0xffdb, 0xffdd];
const IMAGE_MARKERS = [...FRAME_MARKERS, ...TABLE_MARKERS, START_OF_SCAN];

// A segment is a two-byte marker, a two-byte length that counts itself, and the payload.
const PAYLOAD_OFFSET = 4;
const FRAME_HEIGHT_OFFSET = 5;
const FRAME_WIDTH_OFFSET = 7;

const JFIF = { marker: 0xffe0, identifier: 'JFIF\0' };
const EXIF = { marker: 0xffe1, identifier: 'Exif\0\0' };
const ICC_PROFILE = { marker: 0xffe2, identifier: 'ICC_PROFILE\0' };
const ADOBE_COLOR_TRANSFORM = { marker: 0xffee, identifier: 'Adobe' };

/** After 0xFF, a stuffed zero, a fill byte or a restart marker does not start a segment. */
function isSegmentCode(code) {
  const isRestartMarker = code >= 0xd0 && code <= 0xd7;
  return code !== 0 && code !== MARKER_PREFIX && !isRestartMarker;
}

/** Returns the offset of the next marker, or the file's length when there is none. */
function findMarkerOffset(bytes, startOffset) {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1 && !isSegmentCode(bytes[offset + 1])) {
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  return offset === -1 ? bytes.length : offset;
}

/** Returns `hasEndMarker` and the `segments`, each `{marker, bytes}`. A scan includes its data. */
function readSegments(bytes) {
  const view = createDataView(bytes);
  const segments = [];
  let offset = findMarkerOffset(bytes, 2);
  while (offset < bytes.length && view.getUint16(offset) !== END_OF_IMAGE) {
    const marker = view.getUint16(offset);
    const payloadEnd = offset + 2 + view.getUint16(offset + 2);
    if (payloadEnd >= bytes.length) {
      throw new RangeError(`JPEG is truncated in the segment at offset ${offset}.`);
    }
    const nextOffset = findMarkerOffset(bytes, payloadEnd);
    const segmentEnd = marker === START_OF_SCAN ? nextOffset : payloadEnd;
    segments.push({ marker, bytes: bytes.subarray(offset, segmentEnd) });
    offset = nextOffset;
  }
  return { segments, hasEndMarker: offset < bytes.length };
}

function hasType(segment, { marker, identifier }) {
  return (
    segment.marker === marker &&
    readAscii(segment.bytes, PAYLOAD_OFFSET, identifier.length) === identifier
  );
}

function isNeededToDecode(segment) {
  return (
    IMAGE_MARKERS.includes(segment.marker) ||
    hasType(segment, ICC_PROFILE) ||
    hasType(segment, ADOBE_COLOR_TRANSFORM)
  );
}

function readOrientation(segments) {
  const exifSegment = segments.find((segment) => hasType(segment, EXIF));
  const tiffOffset = PAYLOAD_OFFSET + EXIF.identifier.length;
  return exifSegment ? readExifOrientation(exifSegment.bytes.subarray(tiffOffset)) : null;
}

function buildOrientationSegment(orientation) {
  const payload = concatBytes([encodeAscii(EXIF.identifier), buildOrientationExif(orientation)]);
  return concatBytes([encodeUint16(EXIF.marker), encodeUint16(payload.length + 2), payload]);
}

/**
 * Returns `{bytes, width, height}` of the JPEG reduced to its pixels, colors and orientation.
 * Throws a RangeError when its headers are truncated or it holds no image. A missing end marker
 * stays missing, because only the server's decoder can tell a whole image from a cut-off one.
 */
export function stripJpeg(bytes) {
  const { segments, hasEndMarker } = readSegments(bytes);
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!frame || !segments.some(({ marker }) => marker === START_OF_SCAN)) {
    throw new RangeError('JPEG has no frame header or no scan.');
  }
  const frameView = createDataView(frame.bytes);
  const jfifSegment = segments.find((segment) => hasType(segment, JFIF));
  const orientation = readOrientation(segments);

  return {
    width: frameView.getUint16(FRAME_WIDTH_OFFSET),
    height: frameView.getUint16(FRAME_HEIGHT_OFFSET),
    bytes: concatBytes([
      encodeUint16(START_OF_IMAGE),
      ...(jfifSegment ? [jfifSegment.bytes] : []),
      ...(orientation ? [buildOrientationSegment(orientation)] : []),
      ...segments.filter(isNeededToDecode).map((segment) => segment.bytes),
      ...(hasEndMarker ? [encodeUint16(END_OF_IMAGE)] : []),
    ]),
  };
}
