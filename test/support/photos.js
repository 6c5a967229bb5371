import assert from 'node:assert/strict';
import { request as sendHttpRequest } from 'node:http';
import sharp from 'sharp';

export const METADATA_MARKER = 'private-location-marker';

const GPS_EXIF = {
  IFD0: { ImageDescription: METADATA_MARKER },
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '41/1 55/1 12/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '87/1 39/1 0/1',
  },
};
const XMP_PACKET = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${METADATA_MARKER}</x:xmpmeta>`;

/** Creates a blue image with a red corner, a GPS position, and METADATA_MARKER in EXIF and XMP. */
export function createPhoto({ width = 64, height = 48, format = 'jpeg', orientation = 1 } = {}) {
  const corner = { width: width / 2, height: height / 2, channels: 3, background: 'red' };
  return sharp({ create: corner })
    .extend({ right: corner.width, bottom: corner.height, background: 'blue' })
    .withMetadata({ orientation })
    .withExifMerge(GPS_EXIF)
    .withXmp(XMP_PACKET)
    .toFormat(format)
    .toBuffer();
}

export function readUprightPixels(bytes) {
  return sharp(bytes).autoOrient().raw().toBuffer();
}

export function buildPhotoForm(bytes, fieldName = 'photo') {
  const form = new FormData();
  form.append(fieldName, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Uploads `bytes`, by default a small JPEG, as `user` and returns the media key. */
export async function uploadPhoto(user, bytes) {
  const { body } = await user.post('/media', buildPhotoForm(bytes ?? (await createPhoto())));
  assert.ok(body.key, `POST /media failed: ${JSON.stringify(body)}`);
  return body.key;
}

/** Sends the start of an upload as `user`, and returns the request without ending it. */
export function startPartialUpload(baseUrl, user) {
  const request = sendHttpRequest(`${baseUrl}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  });
  // The caller cuts the connection on purpose.
  request.on('error', () => {});
  request.write('--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n');
  request.write(Buffer.alloc(1000));
  return request;
}
