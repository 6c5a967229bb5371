import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';
import { SAMPLE_MARKETPLACE_NAMES } from '../standInMarketplace.js';
import { listSampleListings } from './listings.js';
import { renderPhoto } from './photos/renderPhoto.js';

export const PHOTO_WIDTHS_PX = { thumbnail: 520, full: 1000 };

const CACHE_DIRECTORY = fileURLToPath(new URL('../.data/photos', import.meta.url));
const FIRST_SCREEN_CARD_COUNT = 12;

// sharp shares Node's four worker threads with file access and password hashing.
const limitRendering = pLimit(3);

async function renderToCache(photo, cachePath) {
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, await renderPhoto(photo, PHOTO_WIDTHS_PX[photo.size]));
  await rename(temporaryPath, cachePath);
}

/** Returns the JPEG of `photo`, which is rendered on first use and then kept on disk. */
export async function loadPhoto(photo) {
  const { design, room, brand, seed, viewIndex, size } = photo;
  const fileName = `${[design, room, brand, seed, viewIndex, size].join('_')}.jpg`;
  const cachePath = path.join(CACHE_DIRECTORY, fileName);
  if (!existsSync(cachePath)) {
    await limitRendering(() => renderToCache(photo, cachePath));
  }
  return readFile(cachePath);
}

/** Renders the thumbnails that the Feed opens on at the Date `now`. */
export async function renderFirstThumbnails(now) {
  const newestPhotos = SAMPLE_MARKETPLACE_NAMES.flatMap((name) =>
    listSampleListings(name, now, (photo) => photo),
  )
    .sort((a, b) => b.listedAt.localeCompare(a.listedAt))
    .slice(0, FIRST_SCREEN_CARD_COUNT)
    .map((listing) => listing.thumbnailUrl);
  await Promise.all(newestPhotos.map(loadPhoto));
}
