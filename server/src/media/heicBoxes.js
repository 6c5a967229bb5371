// A box starts with a four-byte size and a four-byte type. Size 1 means that an eight-byte size
// follows, and size 0 that the box runs to the end of the file.
const MIN_HEADER_LENGTH = 8;
const MAX_HEADER_LENGTH = 16;

function readBoxSize(buffer, offset) {
  const size = buffer.readUInt32BE(offset);
  return size === 1 ? Number(buffer.readBigUInt64BE(offset + MIN_HEADER_LENGTH)) : size;
}

/** True when the image data (`mdat`) ends past the file. libheif would leave those tiles blank. */
export function isHeicTruncated(buffer) {
  let offset = 0;
  while (offset + MAX_HEADER_LENGTH <= buffer.length) {
    const type = buffer.toString('latin1', offset + 4, offset + MIN_HEADER_LENGTH);
    const size = readBoxSize(buffer, offset);
    if (size < MIN_HEADER_LENGTH) {
      return false;
    }
    offset += size;
    if (type === 'mdat' && offset > buffer.length) {
      return true;
    }
  }
  return false;
}
