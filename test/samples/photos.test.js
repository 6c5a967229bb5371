import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { MAX_PHOTO_SIDE_PX } from '@scanline-scout/common/limits.js';
import exifr from 'exifr';
import sharp from 'sharp';
import { stripJpeg } from '../../app/utils/photos/stripJpeg.js';
import { stripPng } from '../../app/utils/photos/stripPng.js';
import { buildPhotoForm, readUprightPixels, uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';

const PHOTOS_DIRECTORY = path.join(process.env.SAMPLES_DIR, 'photos');
const STRIP_FUNCTIONS = { '.jpg': stripJpeg, '.png': stripPng };
// Of 255. Re-encoding stays below this, and a mirrored or rotated photo is far above it.
const MAX_MEAN_DIFFERENCE = 3;

const server = await startTestServer();
after(() => server.close());
const user = await server.signUp();
const fileNames = readdirSync(PHOTOS_DIRECTORY).filter((name) => /\.(jpg|png|heic)$/.test(name));

async function uploadAndDownload(bytes) {
  return (await server.guest.get(`/media/${await uploadPhoto(user, bytes)}`)).body;
}

function createThumbnail(bytes) {
  const image = sharp(bytes).autoOrient().flatten({ background: 'white' });
  return image.resize(16, 16, { fit: 'fill', fastShrinkOnLoad: false }).raw().toBuffer();
}

async function computeMeanDifference(firstImage, secondImage) {
  const [first, second] = await Promise.all([firstImage, secondImage].map(createThumbnail));
  const total = first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0);
  return total / first.length;
}

test('the samples include every supported format', () => {
  const extensions = new Set(fileNames.map((fileName) => path.extname(fileName)));
  assert.deepEqual(extensions, new Set(['.jpg', '.png', '.heic']));
});

for (const fileName of fileNames) {
  const original = readFileSync(path.join(PHOTOS_DIRECTORY, fileName));
  const stripMetadata = STRIP_FUNCTIONS[path.extname(fileName)];

  test(`the server's copy of ${fileName}`, async (context) => {
    const served = await uploadAndDownload(original);
    const { width, height, exif, xmp, iptc } = await sharp(served).metadata();

    await context.test('has no metadata', () => {
      assert.deepEqual([exif, xmp, iptc], [undefined, undefined, undefined]);
    });

    await context.test('has the upright size, at most 2048 px', async () => {
      const upright = (await sharp(original).metadata()).autoOrient;
      const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(upright.width, upright.height));
      const expected = [upright.width, upright.height].map((side) => Math.round(side * scale));
      assert.deepEqual([width, height], expected);
    });

    // sharp cannot decode a HEIC original to compare with.
    if (!fileName.endsWith('.heic')) {
      await context.test('shows the upright picture', async () => {
        const difference = await computeMeanDifference(original, served);
        assert.ok(difference < MAX_MEAN_DIFFERENCE, `mean difference is ${difference}`);
      });
    }
  });

  test(`the server refuses the first half of ${fileName}`, async () => {
    const form = buildPhotoForm(original.subarray(0, original.length / 2));
    assert.equal((await user.post('/media', form)).body.error, 'damaged_photo');
  });

  if (fileName.endsWith('.jpg')) {
    test(`the server accepts ${fileName} without its end marker`, async () => {
      assert.ok(await uploadPhoto(user, stripJpeg(original).bytes.subarray(0, -2)));
    });
  }

  if (stripMetadata) {
    test(`the app leaves only the orientation tag in ${fileName}`, async () => {
      const { bytes } = stripMetadata(original);
      const tags = await exifr.parse(bytes, { xmp: true, iptc: true, ihdr: false });
      const otherTags = Object.keys(tags ?? {}).filter((name) => name !== 'Orientation');
      assert.deepEqual(otherTags, []);
    });

    test(`the app keeps the upright pixels of ${fileName}`, async () => {
      const pixels = await readUprightPixels(stripMetadata(original).bytes);
      assert.ok(pixels.equals(await readUprightPixels(original)));
    });
  }
}
