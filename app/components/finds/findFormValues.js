import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { parseTypedPrice } from '@scanline-scout/common/money.js';
import { formatPriceInput } from '../../utils/priceInput.js';

// Converts between a draft, whose `fields` are the request body, and the values of the form.

/** True when `draft` describes a whole find, and false when it adds an entry to an existing set. */
export function isFindDraft({ type }) {
  return type === 'find' || type === 'edit';
}

/** An edit of a find from the offline cache has no `location`, and the server keeps its own. */
export function isLocationRequired({ type, fields }) {
  return type === 'find' || (type === 'edit' && Boolean(fields.location));
}

function readLocationValues({ lat, lng, postalCode = '', place = '' }) {
  const point = lat === undefined ? null : { lat, lng };
  const values = {
    placeMode: 'postalCode',
    position: null,
    townCenter: null,
    postalCode,
    town: place,
  };
  if (place) {
    return { ...values, placeMode: 'town', townCenter: point };
  }
  return point ? { ...values, placeMode: 'gps', position: point } : values;
}

export function convertDraftToValues({ type, fields, model, photos }, homeCountry) {
  const location = fields.location ?? {};
  const currency = fields.currency ?? getCountryCurrency(homeCountry);
  return {
    kind: fields.kind ?? (type === 'acquisition' ? 'bought' : 'spotted'),
    sighting: fields.sighting ?? 'still_there',
    photos,
    title: fields.title ?? '',
    model,
    ...readLocationValues(location),
    country: location.country ?? homeCountry,
    price: formatPriceInput(fields.pricePaidCents, currency),
    currency,
    date: fields.date,
    notes: fields.notes ?? '',
  };
}

function buildLocation({ placeMode, position, postalCode, town, townCenter, country }) {
  if (placeMode === 'gps') {
    return position;
  }
  if (placeMode === 'town') {
    return town ? { place: town, country, ...townCenter } : null;
  }
  return postalCode ? { postalCode, country } : null;
}

function buildPriceFields({ kind, price, currency }) {
  return { pricePaidCents: kind === 'bought' ? parseTypedPrice(price, currency) : null, currency };
}

function buildTypeFields(draft, values) {
  if (draft.type === 'acquisition') {
    // Offline, the form can open without the set's details, and must not overwrite an unseen item.
    return { ...buildPriceFields(values), onlyIfAbsent: !draft.set.isInCollection };
  }
  const location = buildLocation(values);
  if (draft.type === 'sighting') {
    return { location, sighting: draft.set.isSpottedFind ? values.sighting : null };
  }
  const { kind, title, model } = values;
  return {
    kind,
    title,
    modelId: model?.id ?? null,
    location: location ?? undefined,
    ...buildPriceFields(values),
  };
}

/** Returns `draft` with the validated form `values`. */
export function applyValuesToDraft(draft, values) {
  const { date, notes, model, photos } = values;
  return { ...draft, fields: { ...buildTypeFields(draft, values), date, notes }, model, photos };
}
