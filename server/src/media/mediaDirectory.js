import { access, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { getIncomingDirectory, getPhotoPath, getPhotosDirectory } from './photoFiles.js';

const SAMPLE_PHOTO_COUNT = 20;

/** `MEDIA_DIR` is not the directory that holds the database's photos. */
export class ForeignDirectoryError extends Error {
  name = 'ForeignDirectoryError';

  constructor(markerPath) {
    super(
      `MEDIA_DIR is not this database's media directory: ${markerPath} is missing. Mount the ` +
        'volume or correct MEDIA_DIR. If the photos are lost for good, create that file.',
    );
  }
}

function hasFile(filePath) {
  return access(filePath).then(
    () => true,
    () => false,
  );
}

async function holdsStoredPhotos(database, mediaDirectory) {
  const rows = await queryRows(
    database,
    sql`SELECT key FROM photos WHERE status = 'attached' LIMIT ${SAMPLE_PHOTO_COUNT}`,
  );
  const filePaths = rows.map(({ key }) => getPhotoPath(mediaDirectory, key, 'full'));
  return rows.length === 0 || (await Promise.all(filePaths.map(hasFile))).includes(true);
}

/**
 * Throws a ForeignDirectoryError unless `MEDIA_DIR` has the database's marker file, which the bare
 * mount point of a volume lacks. The first directory that holds the stored photos gets the marker.
 */
export async function verifyMediaDirectory({ database, settings: { mediaDirectory } }) {
  const { id, isMarked } = await queryFirstRow(
    database,
    sql`SELECT id, is_marked AS "isMarked" FROM media_directory`,
  );
  // The marker is among the photos, so that a backup of them includes it.
  const markerPath = path.join(getPhotosDirectory(mediaDirectory), `database-${id}`);
  if (!isMarked && (await holdsStoredPhotos(database, mediaDirectory))) {
    await mkdir(getPhotosDirectory(mediaDirectory), { recursive: true });
    await writeFile(markerPath, '', { flush: true });
    await database.query(sql`UPDATE media_directory SET is_marked = true`);
  }
  if (!(await hasFile(markerPath))) {
    throw new ForeignDirectoryError(markerPath);
  }
  await mkdir(getIncomingDirectory(mediaDirectory), { recursive: true });
}
