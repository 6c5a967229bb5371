import assert from 'node:assert/strict';
import { test } from 'node:test';
import exifr from 'exifr';
import fc from 'fast-check';
import sharp from 'sharp';
import { readExifOrientation } from '../../../app/utils/photos/exifOrientation.js';
import { PhotoRejectedError, preparePhoto } from '../../../app/utils/photos/preparePhoto.js';
import { METADATA_MARKER, createPhoto, readUprightPixels } from '../../support/photos.js';

const FORMATS = [
  { format: 'jpeg', mimeType: 'image/jpeg', extension: 'jpg' },
  { format: 'png', mimeType: 'image/png', extension: 'png' },
  { format: 'webp', mimeType: 'image/webp', extension: 'webp' },
];

function prepareBytes(bytes) {
  return Buffer.from(preparePhoto(bytes).bytes);
}

async function readGpsPosition(bytes) {
  const { exif } = await sharp(bytes).metadata();
  return exifr.gps(exif.subarray(exif.toString('latin1').search(/II|MM/)));
}

for (const { format, ...expectedType } of FORMATS) {
  test(`${format}: the type comes from the bytes`, async () => {
    const { mimeType, extension } = preparePhoto(await createPhoto({ format }));
    assert.deepEqual({ mimeType, extension }, expectedType);
  });

  test(`${format}: the GPS position is removed`, async () => {
    const original = await createPhoto({ format, orientation: 6 });
    assert.ok(await readGpsPosition(original));
    assert.equal(await readGpsPosition(prepareBytes(original)), undefined);
  });

  test(`${format}: EXIF and XMP text is removed`, async () => {
    const original = await createPhoto({ format });
    assert.ok(original.includes(METADATA_MARKER));
    assert.ok(!prepareBytes(original).includes(METADATA_MARKER));
  });

  test(`${format}: data after the end of the image is removed`, async () => {
    const original = await createPhoto({ format });
    const withTrailer = Buffer.concat([original, await createPhoto()]);
    assert.deepEqual(prepareBytes(withTrailer), prepareBytes(original));
  });

  test(`${format}: the upright pixels are unchanged in every orientation`, async () => {
    for (let orientation = 1; orientation <= 8; orientation += 1) {
      const original = await createPhoto({ format, orientation });
      const pixels = await readUprightPixels(prepareBytes(original));
      assert.ok(pixels.equals(await readUprightPixels(original)), `orientation ${orientation}`);
    }
  });

  test(`${format}: a side of 2048 px is accepted`, async () => {
    const original = await createPhoto({ format, width: 2048 });
    assert.doesNotThrow(() => preparePhoto(original));
  });

  test(`${format}: a photo that the picker did not downscale is rejected`, async () => {
    const original = await createPhoto({ format, height: 2050 });
    assert.throws(() => preparePhoto(original), /couldn't shrink/);
  });

  test(`${format}: a truncated file is rejected`, async () => {
    const original = await createPhoto({ format });
    // A JPEG that ends within its scan is left to the server's decoder.
    const maxLength = format === 'jpeg' ? original.lastIndexOf('ffda', -1, 'hex') : original.length;
    for (let length = 0; length < maxLength; length += 1) {
      assert.throws(() => preparePhoto(original.subarray(0, length)), PhotoRejectedError);
    }
  });

  test(`${format}: corrupt bytes throw only PhotoRejectedError`, async () => {
    const original = await createPhoto({ format, orientation: 6 });
    const byteChanges = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)));
    const property = fc.property(byteChanges, (changes) => {
      const corrupted = Uint8Array.from(original);
      for (const [index, value] of changes) {
        corrupted[index] = value;
      }
      try {
        return preparePhoto(corrupted).bytes.length > 0;
      } catch (error) {
        return error instanceof PhotoRejectedError;
      }
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
}

test('a JPEG without an end marker is stripped, and gets no marker', async () => {
  const original = await createPhoto();
  assert.deepEqual(prepareBytes(original.subarray(0, -2)), prepareBytes(original).subarray(0, -2));
});

for (const lossless of [false, true]) {
  test(`the size of a WebP without metadata is read (lossless=${lossless})`, async () => {
    const createWebp = (height) =>
      sharp({ create: { width: 8, height, channels: 3, background: 'red' } })
        .webp({ lossless })
        .toBuffer();
    const [largest, tooLarge] = await Promise.all([2048, 2049].map(createWebp));
    assert.deepEqual(prepareBytes(largest), largest);
    assert.throws(() => preparePhoto(tooLarge), /couldn't shrink/);
  });
}

test('a format that the picker did not convert is rejected', async () => {
  const original = await createPhoto({ format: 'gif' });
  assert.throws(() => preparePhoto(original), /Try a JPEG, PNG or WebP/);
});

test('an orientation stored as a big-endian LONG is read', () => {
  const tiff = Buffer.from('4d4d002a00000008' + '0001' + '011200040000000100000006', 'hex');
  assert.equal(readExifOrientation(tiff), 6);
});

test('an EXIF directory offset outside the block gives no orientation', () => {
  assert.equal(readExifOrientation(Buffer.from('4d4d002a0000ffff', 'hex')), null);
});
