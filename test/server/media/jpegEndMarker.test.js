import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { restoreEndMarker } from '../../../server/src/media/jpegEndMarker.js';

const RAW_OPTIONS = { width: 96, height: 64, channels: 3 };
const [PIXELS] = fc.sample(fc.uint8Array({ minLength: 18_432, maxLength: 18_432 }), {
  seed: 1,
  numRuns: 1,
  unbiased: true,
});

function createJpeg({ isProgressive }) {
  return sharp(PIXELS, { raw: RAW_OPTIONS }).jpeg({ progressive: isProgressive }).toBuffer();
}

for (const [name, metadata] of Object.entries({
  baseline: { isProgressive: false },
  progressive: { isProgressive: true },
})) {
  const jpeg = await createJpeg(metadata);

  test(`a whole ${name} image gets its end marker back`, async () => {
    assert.deepEqual(await restoreEndMarker(jpeg.subarray(0, -2), metadata), jpeg);
  });

  test(`a ${name} image with a maker's trailer in place of the marker is accepted`, async () => {
    const panorama = Buffer.concat([jpeg.subarray(0, -2), Buffer.from('\0\0Panorama_Shot_Info')]);
    await assert.doesNotReject(restoreEndMarker(panorama, metadata));
  });

  test(`a ${name} image that is cut off anywhere is refused`, async () => {
    const property = fc.asyncProperty(fc.integer({ min: 3, max: jpeg.length - 6 }), (length) =>
      assert.rejects(restoreEndMarker(jpeg.subarray(0, length), metadata)),
    );
    await fc.assert(property, { seed: 2, numRuns: 150 });
  });
}

test('a progressive image that is cut off after its first scan is refused', async () => {
  const metadata = { isProgressive: true };
  const jpeg = await createJpeg(metadata);
  const firstScanEnd = jpeg.indexOf('ffc4', jpeg.indexOf('ffda', 0, 'hex'), 'hex');

  await assert.rejects(restoreEndMarker(jpeg.subarray(0, firstScanEnd), metadata), RangeError);
});
