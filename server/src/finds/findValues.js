import { LOCATION_MESSAGE, TITLE_MESSAGE } from '@scanline-scout/common/schemas/finds.js';
import { createFieldError } from '../http/apiError.js';
import { findModel } from '../models/modelQueries.js';
import { addUnconfirmedModels } from '../models/unconfirmedModels.js';
import { loadTitleReader } from '../titles/loadTitleReader.js';
import { pickFields, replacePhotos, resolveCurrency, resolveOptionalDate } from './entryValues.js';
import { resolvePublicPlace } from './publicPlace.js';
import { parseSharedLink } from './sharedLinks.js';

export const FIND_FIELDS = [
  'kind',
  'title',
  'date',
  'notes',
  'photos',
  'venue',
  'priceCents',
  'currency',
  'isPrivate',
];

const NO_LINK = { url: null, siteName: null, linkKey: null };

/** Call before locking any set. Checks the chosen models of `inputs`, and adds those their titles name. */
export async function prepareModels({ transaction, now }, inputs) {
  const titleReader = await loadTitleReader(transaction);
  const readings = inputs
    .filter(({ title, modelId }) => title && !modelId)
    .map(({ title }) => titleReader.readTitle(title));
  await addUnconfirmedModels(transaction, readings, now);
  for (const modelId of new Set(inputs.map((input) => input.modelId).filter(Boolean))) {
    if (!(await findModel(transaction, modelId))) {
      throw createFieldError('modelId', "We couldn't find that model.", 'unknown_model');
    }
  }
}

function assertValidFind(find, modelId) {
  if (!find.title && !modelId && !find.url && find.photos.length === 0) {
    throw createFieldError('title', TITLE_MESSAGE);
  }
  if (find.isPrivate && find.kind !== 'bought') {
    throw createFieldError('isPrivate', 'Only a set that you bought can be private.');
  }
  if (!find.isPrivate && find.lat == null) {
    throw createFieldError('location', LOCATION_MESSAGE);
  }
}

/** Returns `stored` with `changes` applied and checked, and attaches or releases its photos. */
export async function applyFindChanges(context, stored, { modelId, ...changes }) {
  const find = { ...stored, ...pickFields(changes, FIND_FIELDS) };
  find.date = resolveOptionalDate(find, context.now);
  find.currency = resolveCurrency(find, 'priceCents', context.user);
  if (changes.location) {
    Object.assign(find, await resolvePublicPlace(context.transaction, changes.location));
  }
  if (changes.url !== undefined) {
    const { url, siteName, linkKey } = changes.url ? parseSharedLink(changes.url) : NO_LINK;
    Object.assign(find, { url, urlSiteName: siteName, linkKey });
  }
  assertValidFind(find, modelId);
  await replacePhotos(context, { previousKeys: stored.photos, keys: find.photos });
  return find;
}
