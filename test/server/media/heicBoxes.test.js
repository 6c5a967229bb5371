import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isHeicTruncated } from '../../../server/src/media/heicBoxes.js';

const FILE_TYPE_BOX = '\0\0\0\x10ftypheic\0\0\0\0';
const IMAGE_DATA = 'x'.repeat(16);

function buildHeic(mediaBoxHeader) {
  return Buffer.from(FILE_TYPE_BOX + mediaBoxHeader + IMAGE_DATA, 'latin1');
}

for (const [sizeKind, header] of Object.entries({
  '32-bit': '\0\0\0\x18mdat',
  '64-bit': '\0\0\0\x01mdat\0\0\0\0\0\0\0\x20',
})) {
  test(`a complete media box with a ${sizeKind} size is not truncated`, () => {
    assert.equal(isHeicTruncated(buildHeic(header)), false);
  });

  test(`a media box with a ${sizeKind} size that lacks one byte is truncated`, () => {
    assert.equal(isHeicTruncated(buildHeic(header).subarray(0, -1)), true);
  });
}

test('a media box of size 0 runs to the end of the file', () => {
  assert.equal(isHeicTruncated(buildHeic('\0\0\0\0mdat')), false);
});
