import { unpackModels } from '@scanline-scout/common/modelSnapshot.js';
import { fetchSnapshotManifest, fetchSnapshotPart } from '../models.js';

const MANIFEST_KEY = 'catalog:manifest';
const PART_KEY_PREFIX = 'catalog:part:';

function getPartKey({ id, hash }) {
  return `${PART_KEY_PREFIX}${id}:${hash}`;
}

/** Returns `{brands, parts}`, or null before the first complete download. */
export async function readSavedManifest(storage) {
  return JSON.parse(await storage.getItem(MANIFEST_KEY));
}

export async function readSavedModels(storage, manifest) {
  const parts = await Promise.all(manifest.parts.map((part) => storage.getItem(getPartKey(part))));
  return parts.flatMap((part) => unpackModels(JSON.parse(part)));
}

/**
 * Downloads the parts of the catalog that changed. The manifest is written after them, so an
 * interrupted download leaves the previous catalog whole, and the next one resumes it.
 */
export async function syncSavedCatalog(storage, { signal } = {}) {
  const manifest = await fetchSnapshotManifest({ signal });
  const savedManifest = await readSavedManifest(storage);
  const storedKeys = new Set(await storage.getAllKeys());

  const removePartsExcept = async (parts) => {
    const keptKeys = parts.map(getPartKey);
    for (const key of storedKeys) {
      if (key.startsWith(PART_KEY_PREFIX) && !keptKeys.includes(key)) {
        await storage.removeItem(key);
      }
    }
  };

  await removePartsExcept([...manifest.parts, ...(savedManifest?.parts ?? [])]);
  for (const part of manifest.parts.filter((candidate) => !storedKeys.has(getPartKey(candidate)))) {
    await storage.setItem(
      getPartKey(part),
      JSON.stringify(await fetchSnapshotPart(part.id, { signal })),
    );
  }
  await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  await removePartsExcept(manifest.parts);
}
