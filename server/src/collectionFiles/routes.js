import multipart from '@fastify/multipart';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import {
  MAX_IMPORT_MEGABYTES,
  importOptionsSchema,
} from '@scanline-scout/common/schemas/collectionFiles.js';
import { ApiError } from '../http/apiError.js';
import { exportCollection } from './exportCollection.js';
import { importCollection, previewImport } from './importCollection.js';
import { createFileError } from './readTable.js';

// The preview sends the file again after each change of a column.
const FILE_RATE_LIMIT = { name: 'collection-files', limit: 200, windowMs: HOUR_MS };
const IMPORT_RATE_LIMIT = { name: 'collection-imports', limit: 20, windowMs: HOUR_MS };
const MULTIPART_LIMITS = {
  files: 1,
  fileSize: MAX_IMPORT_MEGABYTES * 1024 * 1024,
  fields: 10,
  fieldSize: 1024,
};
const MISSING_FILE_MESSAGE = 'Send the CSV file as the multipart field "file".';

async function readFirstFile(request) {
  const part = await request.file({ limits: MULTIPART_LIMITS, throwFileSizeLimit: false });
  return (
    part && {
      fieldName: part.fieldname,
      bytes: await part.toBuffer(),
      isTruncated: part.file.truncated,
    }
  );
}

async function receiveFile(request) {
  // Reading fails only for a body that is malformed, aborted or not multipart.
  const file = await readFirstFile(request).catch(() => undefined);
  if (file?.fieldName !== 'file') {
    throw createFileError(MISSING_FILE_MESSAGE);
  }
  if (file.isTruncated) {
    throw new ApiError(413, 'file_too_large', `A file can be up to ${MAX_IMPORT_MEGABYTES} MB.`);
  }
  return file.bytes;
}

export async function registerCollectionFileRoutes(app, services) {
  const { database, rateLimiter } = services;
  await app.register(multipart);

  app.get('/collection/export', async ({ user }, reply) => {
    await rateLimiter.countAttempt(FILE_RATE_LIMIT, user.id);
    const csv = await exportCollection(database, user.id);
    return reply
      .type('text/csv; charset=utf-8')
      .headers({
        'content-disposition': 'attachment; filename="collection.csv"',
        'cache-control': 'no-store',
      })
      .send(csv);
  });

  app.post(
    '/collection/import',
    { schema: { querystring: importOptionsSchema } },
    async (request) => {
      const { user, query: options } = request;
      await rateLimiter.countAttempt(options.dryRun ? FILE_RATE_LIMIT : IMPORT_RATE_LIMIT, user.id);
      const upload = { user, options, bytes: await receiveFile(request) };
      return options.dryRun ? previewImport(services, upload) : importCollection(services, upload);
    },
  );
}
