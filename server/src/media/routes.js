import multipart from '@fastify/multipart';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { Joi } from '@scanline-scout/common/schemas/fields.js';
import { createNotFoundError } from '../http/apiError.js';
import { OperatorError } from '../operatorError.js';
import { convertPhoto } from './convertPhoto.js';
import { ForeignDirectoryError, verifyMediaDirectory } from './mediaDirectory.js';
import { createMediaUnavailableError } from './mediaErrors.js';
import { openPhotoFile } from './photoFiles.js';
import { findVisiblePhoto } from './photoQueries.js';
import { PHOTO_SIZE_NAMES } from './photoSizes.js';
import { receivePhoto } from './receivePhoto.js';
import { PHOTO_KEY_PATTERN, storePhoto } from './storePhoto.js';

const UPLOAD_RATE_LIMIT = { name: 'photo-upload', limit: 600, windowMs: HOUR_MS };
// A key's files never change.
const PHOTO_CACHE_CONTROL = 'public, max-age=31536000, immutable';

const photoRequestSchema = {
  params: Joi.object({ key: Joi.string().pattern(PHOTO_KEY_PATTERN).required() }),
  querystring: Joi.object({
    size: Joi.string()
      .valid(...PHOTO_SIZE_NAMES)
      .empty('')
      .default('full')
      .label('Size'),
  }),
};

export async function registerMediaRoutes(app, services) {
  const { database, rateLimiter } = services;
  const { mediaDirectory } = services.settings;
  await verifyMediaDirectory(services).catch((error) => {
    if (!(error instanceof ForeignDirectoryError)) {
      throw new OperatorError(`${error.message}. Set MEDIA_DIR to a writable directory.`);
    }
    // Everything but photos works meanwhile, and photos do as soon as the volume is mounted.
    app.log.error(error.message);
  });
  await app.register(multipart);

  app.post('/media', async (request, reply) => {
    const userId = request.user.id;
    await rateLimiter.countAttempt(UPLOAD_RATE_LIMIT, userId);
    await verifyMediaDirectory(services).catch((error) => {
      throw createMediaUnavailableError(error);
    });
    const filePath = await receivePhoto(request, mediaDirectory);
    const jpegsBySize = await convertPhoto(filePath);
    const key = await storePhoto(services, { userId, jpegsBySize });
    return reply.code(201).send({ key });
  });

  app.get(
    '/media/:key',
    { config: { access: 'public' }, schema: photoRequestSchema, compress: false },
    async ({ params: { key }, query: { size }, user }, reply) => {
      const photo = await findVisiblePhoto(database, { key, viewerId: user?.id });
      if (!photo) {
        throw createNotFoundError('photo');
      }
      const file = await openPhotoFile(mediaDirectory, key, size).catch((error) => {
        throw createMediaUnavailableError(error);
      });
      return reply
        .type('image/jpeg')
        .headers({
          'cache-control': photo.isHidden ? 'private, no-store' : PHOTO_CACHE_CONTROL,
          'content-length': file.byteLength,
        })
        .send(file.stream);
    },
  );
}
