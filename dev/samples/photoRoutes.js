import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Joi } from '@scanline-scout/common/schemas/fields.js';
import pLimit from 'p-limit';
import { DESIGNS } from './photos/designs.js';
import { VIEW_COUNT, renderPhoto } from './photos/renderPhoto.js';
import { ROOMS } from './photos/rooms.js';

const PHOTO_PATH = '/dev/photo.jpg';
const CACHE_DIRECTORY = fileURLToPath(new URL('../.data/photos', import.meta.url));
const WIDTHS_PX = { thumbnail: 560, full: 1200 };

// sharp shares Node's four worker threads with file access and password hashing.
const limitRendering = pLimit(3);

const photoSchema = Joi.object({
  design: Joi.valid(...Object.keys(DESIGNS)),
  room: Joi.valid(...Object.keys(ROOMS)),
  brand: Joi.string().pattern(/^[A-Za-z-]{1,20}$/),
  seed: Joi.number().integer().min(0),
  viewIndex: Joi.number().integer().min(0).less(VIEW_COUNT),
  size: Joi.valid(...Object.keys(WIDTHS_PX)),
}).prefs({ presence: 'required' });

export function formatPhotoUrl(apiUrl, photo) {
  return `${apiUrl}${PHOTO_PATH}?${new URLSearchParams(photo)}`;
}

/** Returns the JPEG of `photo`, which is rendered on first use and then kept on disk. */
export async function loadPhoto(photo) {
  const { design, room, brand, seed, viewIndex, size } = photo;
  const cachePath = path.join(
    CACHE_DIRECTORY,
    `${[design, room, brand, seed, viewIndex, size].join('_')}.jpg`,
  );
  if (existsSync(cachePath)) {
    return readFile(cachePath);
  }
  const bytes = await limitRendering(() => renderPhoto(photo, WIDTHS_PX[size]));
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, cachePath);
  return bytes;
}

/** Stands in for the marketplaces' image hosts. */
export function registerPhotoRoutes(app) {
  const options = { config: { access: 'public' }, schema: { querystring: photoSchema } };
  app.get(PHOTO_PATH, options, async (request, reply) => {
    const bytes = await loadPhoto(request.query);
    return reply
      .type('image/jpeg')
      .header('cache-control', 'max-age=86400')
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(bytes);
  });
}
