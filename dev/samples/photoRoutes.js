import { Joi } from '@scanline-scout/common/schemas/fields.js';
import { PHOTO_WIDTHS_PX, loadPhoto } from './photoCache.js';
import { DESIGNS } from './photos/designs.js';
import { VIEW_COUNT } from './photos/renderPhoto.js';
import { ROOMS } from './photos/rooms.js';

const PHOTO_PATH = '/dev/photo.jpg';

const photoSchema = Joi.object({
  design: Joi.valid(...Object.keys(DESIGNS)),
  room: Joi.valid(...Object.keys(ROOMS)),
  brand: Joi.string().pattern(/^[A-Za-z-]{1,20}$/),
  seed: Joi.number().integer().min(0),
  viewIndex: Joi.number().integer().min(0).less(VIEW_COUNT),
  size: Joi.valid(...Object.keys(PHOTO_WIDTHS_PX)),
}).prefs({ presence: 'required' });

export function formatPhotoUrl(apiUrl, photo) {
  return `${apiUrl}${PHOTO_PATH}?${new URLSearchParams(photo)}`;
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
