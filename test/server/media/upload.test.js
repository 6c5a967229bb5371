import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_UPLOAD_BYTES } from '@scanline-scout/common/limits.js';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { MAX_UNATTACHED_PHOTO_COUNT } from '../../../server/src/media/storePhoto.js';
import { buildPhotoForm, createPhoto, uploadPhoto } from '../../support/photos.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(() => server.close());
const user = await server.signUp();

async function uploadAndDownload(bytes, query) {
  return server.guest.get(`/media/${await uploadPhoto(user, bytes)}`, query);
}

async function readServedDimensions(bytes, query) {
  const { body } = await uploadAndDownload(bytes, query);
  const { width, height } = await sharp(body).metadata();
  return [width, height];
}

async function readRefusal(requestBody) {
  const { status, body } = await user.post('/media', requestBody);
  return [status, body.error];
}

test('a guest cannot upload', async () => {
  const { status } = await server.guest.post('/media', buildPhotoForm(await createPhoto()));
  assert.equal(status, 401);
});

test('a photo is served as a JPEG with a long-lived cache header', async () => {
  const { headers } = await uploadAndDownload(await createPhoto({ format: 'png' }));
  assert.equal(headers.get('content-type'), 'image/jpeg');
  assert.equal(headers.get('cache-control'), 'public, max-age=31536000, immutable');
});

test('a served photo has no metadata', async () => {
  const { body } = await uploadAndDownload(await createPhoto());
  const { exif, xmp } = await sharp(body).metadata();
  assert.deepEqual([exif, xmp], [undefined, undefined]);
});

test('a sideways photo is turned upright', async () => {
  const photo = await createPhoto({ width: 64, height: 48, orientation: 6 });
  assert.deepEqual(await readServedDimensions(photo), [48, 64]);
});

for (const [size, expected] of Object.entries({
  full: [2048, 1536],
  card: [720, 540],
  pin: [168, 168],
})) {
  test(`the ${size} size of a large photo is ${expected.join('×')}`, async () => {
    const photo = await createPhoto({ width: 3200, height: 2400 });
    assert.deepEqual(await readServedDimensions(photo, { size }), expected);
  });
}

test('a WebP is accepted', async () => {
  assert.deepEqual(await readServedDimensions(await createPhoto({ format: 'webp' })), [64, 48]);
});

test('a JPEG that lacks only its end marker is served like the whole file', async () => {
  const photo = await createPhoto();
  const [whole, unterminated] = await Promise.all(
    [photo, photo.subarray(0, -2)].map((bytes) => uploadAndDownload(bytes)),
  );
  assert.deepEqual(unterminated.body, whole.body);
});

test('transparent pixels become white', async () => {
  const create = { width: 8, height: 8, channels: 4, background: 'transparent' };
  const { body } = await uploadAndDownload(await sharp({ create }).png().toBuffer());
  const pixels = await sharp(body).raw().toBuffer();
  assert.deepEqual(new Set(pixels), new Set([255]));
});

for (const [description, bytes] of Object.entries({
  'an empty file': '',
  'an SVG named as a JPEG': '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
  'a GIF image': await createPhoto({ format: 'gif' }),
})) {
  test(`${description} is refused as unsupported`, async () => {
    assert.deepEqual(await readRefusal(buildPhotoForm(bytes)), [415, 'unsupported_photo']);
  });
}

for (const options of [
  { format: 'jpeg', width: 1000, height: 1000 },
  { format: 'png', width: 1000, height: 1000 },
  { format: 'webp', width: 1000, height: 1000 },
  { format: 'jpeg', width: 3000, height: 3000 },
]) {
  test(`a truncated ${options.width} px ${options.format} is refused as damaged`, async () => {
    const photo = await createPhoto(options);
    const form = buildPhotoForm(photo.subarray(0, photo.length * 0.8));
    assert.deepEqual(await readRefusal(form), [400, 'damaged_photo']);
  });
}

for (const excessBytes of [1, 1_000_000]) {
  test(`a file ${excessBytes} bytes over the limit is refused`, async () => {
    const form = buildPhotoForm(Buffer.alloc(MAX_UPLOAD_BYTES + excessBytes));
    assert.deepEqual(await readRefusal(form), [413, 'photo_too_large']);
  });
}

test('an image over 64 megapixels is refused from its header', async () => {
  const photo = await createPhoto();
  const frameOffset = photo.lastIndexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(8001, frameOffset + 5);
  photo.writeUInt16BE(8000, frameOffset + 7);
  assert.deepEqual(await readRefusal(buildPhotoForm(photo)), [413, 'photo_too_large']);
});

test('a file in another field is refused', async () => {
  const form = buildPhotoForm(await createPhoto(), 'picture');
  assert.deepEqual(await readRefusal(form), [400, 'invalid_input']);
});

test('two files in one request are refused', async () => {
  const form = buildPhotoForm(await createPhoto());
  form.append('photo', form.get('photo'));
  assert.deepEqual(await readRefusal(form), [400, 'invalid_input']);
});

test('a JSON body is refused', async () => {
  assert.deepEqual(await readRefusal({ photo: 'text' }), [400, 'invalid_input']);
});

const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
for (const [description, contentType, body] of [
  ['no boundary', 'multipart/form-data', PART_HEADER],
  ['no parts', 'multipart/form-data; boundary=b', ''],
  ['no closing boundary', 'multipart/form-data; boundary=b', `${PART_HEADER}bytes`],
]) {
  test(`a multipart body with ${description} is refused`, async () => {
    const headers = { authorization: `Bearer ${user.token}`, 'content-type': contentType };
    const response = await fetch(`${server.url}/media`, { method: 'POST', headers, body });
    assert.equal(response.status, 400);
  });
}

test('simultaneous uploads cannot exceed the quota of unattached photos', async () => {
  const uploader = await server.signUp();
  await server.database.query(sql`
    INSERT INTO photos (key, uploaded_by, uploaded_at)
    SELECT md5(number::text), ${uploader.id}, ${server.clock.now()}
    FROM generate_series(1, ${MAX_UNATTACHED_PHOTO_COUNT - 1}) AS number`);
  const form = buildPhotoForm(await createPhoto());

  const replies = await Promise.all([1, 2, 3].map(() => uploader.post('/media', form)));

  assert.deepEqual(replies.map((reply) => reply.status).sort(), [201, 429, 429]);
});

test('an unknown or malformed key is not found', async () => {
  for (const key of ['0'.repeat(32), 'photo.jpg', '..%2Fincoming']) {
    assert.equal((await server.guest.get(`/media/${key}`)).status, 404, key);
  }
});

test('an unknown size is refused', async () => {
  const { status } = await uploadAndDownload(await createPhoto(), { size: 'poster' });
  assert.equal(status, 400);
});
