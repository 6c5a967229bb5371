import { formatMoney } from '@scanline-scout/common/money.js';
import { formatCalendarDate } from '../../utils/dates.js';
import { formatCount } from '../../utils/plural.js';
import { KIND_CHOICES, SIGHTING_CHOICES, VENUE_CHOICES } from './choices.js';
import { ITEM_DETAILS } from './itemDetails.js';
import { formatLocation } from './placeText.js';

function formatPrice(cents, currency) {
  return cents === 0 ? 'Free' : formatMoney(cents, currency);
}

const FIELDS = {
  kind: { label: 'Kind of find', formatValue: (kind) => KIND_CHOICES.get(kind).label },
  photos: { label: 'Photos', formatValue: (keys) => formatCount(keys.length, 'photo') },
  title: { label: 'Description', formatValue: String },
  modelId: { label: 'Model', formatValue: (_id, { modelName }) => modelName ?? 'Another model' },
  venue: { label: 'Where it is', formatValue: (venue) => VENUE_CHOICES.get(venue).label },
  url: { label: 'Link', formatValue: String },
  priceCents: {
    label: 'Asking price',
    formatValue: (cents, values) => formatPrice(cents, values.currency),
  },
  pricePaidCents: {
    label: 'Price paid',
    formatValue: (cents, values) => formatPrice(cents, values.pricePaidCurrency),
  },
  location: {
    label: 'Place',
    formatValue: (place) => formatLocation(place) + (place.precision ? ', shown as the town' : ''),
  },
  isPrivate: { label: 'Who sees it', formatValue: (isOn) => (isOn ? 'Only me' : 'Everyone') },
  sighting: { label: 'Sighting', formatValue: (value) => SIGHTING_CHOICES.get(value).label },
  date: { label: 'Date', formatValue: (date) => formatCalendarDate(date) },
  notes: { label: 'Notes', formatValue: String },
  ...ITEM_DETAILS,
};

/** Returns `{name, label, ownText, savedText, photoKeys?}` for each conflict of a refused edit. */
export function describeConflicts({ fields, original, model, photos, refusal }, savedModelName) {
  const { conflicts } = refusal;
  const ownValues = { ...fields, photos: photos.map(({ key }) => key), modelName: model?.name };
  const savedValues = {
    currency: original.currency ?? fields.currency,
    pricePaidCurrency: original.pricePaidCurrency ?? fields.pricePaidCurrency,
    modelName: savedModelName,
    ...conflicts,
  };
  const formatField = (name, values) =>
    (values[name] ?? '') === '' ? 'None' : FIELDS[name].formatValue(values[name], values);

  return Object.keys(FIELDS)
    .filter((name) => name in conflicts)
    .map((name) => ({
      name,
      label: FIELDS[name].label,
      ownText: formatField(name, ownValues),
      savedText: formatField(name, savedValues),
      ...(name === 'photos' && { photoKeys: { own: ownValues.photos, saved: conflicts.photos } }),
    }));
}
