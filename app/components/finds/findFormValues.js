import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { isSameValue } from '../../service/drafts/draftChanges.js';
import { FREE_PRICE_TEXT, formatPriceInput, parsePriceInput } from '../../utils/priceInput.js';
import { getFormSections } from './formSections.js';
import { formatMonth, parseHours, parseMonth } from './itemDetails.js';
import { buildLocation, readPlaceValues } from './placeValues.js';

// Converts between the `fields` of a draft and the values of the form.

function formatPriceText(cents, currency) {
  return cents === 0 ? FREE_PRICE_TEXT : formatPriceInput(cents, currency);
}

function mergeFields({ original, fields }) {
  return { ...original, ...fields, location: fields.location ?? original?.location };
}

export function convertDraftToValues(draft, homeCountry) {
  const fields = mergeFields(draft);
  const currency = fields.currency ?? getCountryCurrency(homeCountry);
  const pricePaidCurrency = fields.pricePaidCurrency ?? currency;
  return {
    kind: fields.kind ?? 'spotted',
    sighting: fields.sighting ?? (draft.original ? null : 'still_there'),
    photos: draft.photos,
    title: fields.title ?? '',
    model: draft.model,
    // Null is the choice "Elsewhere", and empty text is no choice yet.
    venue: fields.venue === undefined ? '' : fields.venue,
    url: fields.url ?? '',
    price: formatPriceText(fields.priceCents, currency),
    currency,
    ...readPlaceValues(fields, homeCountry),
    isPrivate: fields.isPrivate ?? false,
    pricePaid: formatPriceText(fields.pricePaidCents, pricePaidCurrency),
    pricePaidCurrency,
    serialNumber: fields.serialNumber ?? '',
    manufacturedOn: fields.manufacturedOn ? formatMonth(fields.manufacturedOn) : '',
    itemCondition: fields.itemCondition ?? '',
    hours: String(fields.hours ?? ''),
    repairNotes: fields.repairNotes ?? '',
    date: fields.date,
    notes: fields.notes ?? '',
  };
}

function buildOfferFields({ venue, url, price, currency }) {
  const priceCents = parsePriceInput(price, currency);
  return { venue: venue || null, url: url || null, priceCents, currency, isPrivate: false };
}

function buildPurchaseFields(values) {
  const { pricePaid, pricePaidCurrency, serialNumber, itemCondition, repairNotes } = values;
  return {
    pricePaidCents: parsePriceInput(pricePaid, pricePaidCurrency),
    pricePaidCurrency,
    serialNumber,
    manufacturedOn: parseMonth(values.manufacturedOn),
    itemCondition,
    hours: parseHours(values.hours),
    repairNotes,
  };
}

/** An untouched place keeps its saved form, which can have parts that the fields do not show. */
function buildPlaceFields(draft, values) {
  const fields = mergeFields(draft);
  const location = buildLocation(values);
  const isUntouched = isSameValue(location, buildLocation(readPlaceValues(fields)));
  return { location: isUntouched ? fields.location : location };
}

/** Returns `draft` with those of the validated form `values` that apply to it. */
export function applyValuesToDraft(draft, values) {
  const { kind, sighting, title, model, isPrivate, date, notes, photos } = values;
  const sections = getFormSections(draft, values);
  const fields = {
    date,
    ...(sections.hasKind && { kind }),
    ...(sections.hasSighting && { sighting }),
    ...(sections.hasPhotosAndNotes && { notes }),
    ...(sections.hasTitle && { title, modelId: model?.id ?? null }),
    ...(sections.hasOffer && buildOfferFields(values)),
    ...(sections.hasPrivacy && { isPrivate }),
    ...(sections.hasPurchase && buildPurchaseFields(values)),
    ...(sections.hasPlace && buildPlaceFields(draft, values)),
  };
  return { ...draft, fields, model, photos };
}
