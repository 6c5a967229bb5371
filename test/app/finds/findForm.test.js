import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { CURRENCIES, detectCurrency } from '@scanline-scout/common/currencies.js';
import { parseTypedPrice } from '@scanline-scout/common/money.js';
import { VALIDATION_OPTIONS } from '@scanline-scout/common/schemas/fields.js';
import { newFindSchema } from '@scanline-scout/common/schemas/finds.js';
import fc from 'fast-check';
import { changeDatePart, listDateParts } from '../../../app/components/finds/dateParts.js';
import { createFindFormSchema } from '../../../app/components/finds/findFormSchema.js';
import {
  applyValuesToDraft,
  convertDraftToValues,
} from '../../../app/components/finds/findFormValues.js';
import { mergeSet } from '../../../app/service/setCache.js';
import { formatPriceInput } from '../../../app/utils/priceInput.js';
import { createDraft } from '../../../app/service/drafts/draft.js';
import { createSet, createSetDetail } from '../support/sets.js';

const POSITION = { lat: 43.65913, lng: -70.25684 };
const REQUIRED_VALUES = { title: 'Old TV', postalCode: '60614' };

/** Returns the request `fields` for the entered values, or the `errors` by field. */
function submitForm(enteredValues, draftOptions = { type: 'find' }) {
  const draft = createDraft(draftOptions);
  const values = { ...convertDraftToValues(draft, 'US'), ...enteredValues };
  const { value, error } = createFindFormSchema(draft, values).validate(values, VALIDATION_OPTIONS);
  if (error) {
    return {
      errors: Object.fromEntries(error.details.map(({ path, message }) => [path[0], message])),
    };
  }
  return applyValuesToDraft(draft, value);
}

function submitPrice(price) {
  return submitForm({ ...REQUIRED_VALUES, price, currency: detectCurrency(price, 'USD') });
}

function submitPurchase(enteredValues) {
  return submitForm({ ...REQUIRED_VALUES, kind: 'bought', ...enteredValues });
}

describe('required fields', () => {
  test('a find requires only a place and a title', () => {
    assert.deepEqual(Object.keys(submitForm({ title: '  ' }).errors).sort(), [
      'postalCode',
      'title',
    ]);
  });

  test('a model makes the title optional', () => {
    const { fields } = submitForm({ postalCode: '60614', model: { id: '7', name: 'Sony KV-1' } });

    assert.equal(fields.modelId, '7');
  });

  test('a photo and a place are enough', () => {
    assert.equal(submitForm({ postalCode: '60614', photos: [{ key: 'a' }] }).errors, undefined);
  });

  test('a private set needs no place', () => {
    assert.equal(submitForm({ title: 'TV', kind: 'bought', isPrivate: true }).errors, undefined);
  });

  test('a private set sends no place, although the form had found one', () => {
    const { fields } = submitPurchase({ isPrivate: true, placeMode: 'gps', position: POSITION });

    assert.equal(fields.location, undefined);
  });

  test('a sighting of a listing needs nothing, and says neither "still there" nor "gone"', () => {
    const set = { id: '1', source: 'marketplace', status: 'ended' };

    const { fields } = submitForm({}, { type: 'sighting', set });

    assert.deepEqual([fields.sighting, fields.location], [undefined, undefined]);
  });

  test('text left in a hidden field is neither checked nor sent', () => {
    const position = { lat: 1, lng: 2 };
    const hiddenValues = { postalCode: '6', pricePaid: 'abc' };

    const { fields } = submitForm({ title: 'TV', placeMode: 'gps', position, ...hiddenValues });

    assert.deepEqual([fields.location, fields.pricePaidCents], [position, undefined]);
  });

  test("a postal code must have its country's format", () => {
    const { errors } = submitForm({ ...REQUIRED_VALUES, country: 'CA' });

    assert.equal(errors.postalCode, 'Enter a valid postal code, like M5V 2T6.');
  });
});

describe('each kind of place is accepted by the server and survives reopening the draft', () => {
  const places = [
    { placeMode: 'gps', position: { lat: 0, lng: -70.25684 } },
    { placeMode: 'postalCode', postalCode: 'M5V 2T6', country: 'CA' },
    { placeMode: 'town', town: 'Bremen', country: 'DE' },
    { placeMode: 'town', town: 'Portland, ME', townCenter: { lat: 43.65, lng: -70.25 } },
  ];
  for (const place of places) {
    test(JSON.stringify(place), () => {
      const draft = submitForm({ title: 'TV', ...place });

      assert.equal(newFindSchema.validate(draft.fields).error, undefined);
      assert.deepEqual(submitForm(convertDraftToValues(draft, 'US')).fields, draft.fields);
    });
  }
});

describe('the position of a bought set', () => {
  const townLocation = { ...POSITION, precision: 'town' };

  function submitEdit(savedFind, enteredValues) {
    const ownFind = { title: 'TV', date: '2027-03-01', photos: [], ...savedFind };
    return submitForm(enteredValues, { type: 'edit', set: createSetDetail({ ownFind }) });
  }

  test('is published as its town', () => {
    const { fields } = submitPurchase({ placeMode: 'gps', position: POSITION });

    assert.deepEqual(fields.location, townLocation);
  });

  test('is published as a pin when the owner chooses that', () => {
    const { fields } = submitPurchase({ placeMode: 'gps', position: POSITION, precision: 'pin' });

    assert.deepEqual(fields.location, POSITION);
  });

  test('becomes its town when a spotted find is switched to bought', () => {
    const { fields } = submitEdit({ kind: 'spotted', location: POSITION }, { kind: 'bought' });

    assert.deepEqual(fields.location, townLocation);
  });

  test('stays its town when it is switched to spotted', () => {
    const { fields } = submitEdit({ kind: 'bought', location: townLocation }, { kind: 'spotted' });

    assert.deepEqual(fields.location, townLocation);
  });
});

describe('private details', () => {
  for (const text of [
    '1998-09',
    '9/1998',
    '09.1998',
    'September 1998',
    'sept. 1998',
    'Sep, 1998',
  ]) {
    test(`"${text}" is a month of manufacture`, () => {
      assert.equal(submitPurchase({ manufacturedOn: text }).fields.manufacturedOn, '1998-09');
    });
  }

  test('a year alone is kept as a year', () => {
    assert.equal(submitPurchase({ manufacturedOn: '1998' }).fields.manufacturedOn, '1998');
  });

  for (const text of ['12400', '12,400', '12.400', '12400 hrs']) {
    test(`"${text}" is a number of hours`, () => {
      assert.equal(submitPurchase({ hours: text }).fields.hours, 12_400);
    });
  }

  test('a serial number keeps its leading zeros', () => {
    assert.equal(submitPurchase({ serialNumber: '0020417' }).fields.serialNumber, '0020417');
  });

  test('unreadable text is refused with an example', () => {
    assert.deepEqual(submitPurchase({ manufacturedOn: '13/1998', hours: 'lots' }).errors, {
      manufacturedOn: 'Enter a month or a year, like March 1998.',
      hours: 'Enter whole hours, like 12,400.',
    });
  });
});

describe('editing a cached find', () => {
  const cachedDetail = createSetDetail({
    source: 'community',
    ownFind: { kind: 'spotted', title: 'TV', date: '2027-03-01', notes: '', photos: [] },
  });

  test('an empty place sends no location', () => {
    const { fields } = submitForm({}, { type: 'edit', set: cachedDetail });

    assert.equal(fields.location, undefined);
  });

  test('a typed place replaces the location', () => {
    const { fields } = submitForm({ postalCode: '60614' }, { type: 'edit', set: cachedDetail });

    assert.deepEqual(fields.location, { postalCode: '60614', country: 'US' });
  });

  test('a model that was linked after the detail was cached stays linked', () => {
    const set = mergeSet(cachedDetail, createSet({ modelId: '7', modelNumber: 'KV-1' }));

    const { fields } = submitForm({ postalCode: '60614' }, { type: 'edit', set });

    assert.equal(fields.modelId, '7');
  });
});

describe('price', () => {
  const acceptedPrices = [
    ['', null, 'USD'],
    ['0', 0, 'USD'],
    ['free', 0, 'USD'],
    ['FREE!', 0, 'USD'],
    ['1,250', 125_000, 'USD'],
    ['$1,250.00', 125_000, 'USD'],
    ['1.250,00 €', 125_000, 'EUR'],
    ['¥30,000', 30_000, 'JPY'],
    ['80 chf', 8000, 'CHF'],
    ['1,000,000', 100_000_000, 'USD'],
  ];
  for (const [text, ...expected] of acceptedPrices) {
    test(`"${text}" is ${expected.map(String).join(' ')}`, () => {
      const { fields } = submitPrice(text);

      assert.deepEqual([fields.priceCents, fields.currency], expected);
    });
  }

  for (const text of ['-5', '1,000,000.01']) {
    test(`"${text}" is out of range`, () => {
      assert.equal(submitPrice(text).errors.price, 'Price must be between 0 and 1,000,000.');
    });
  }

  test('non-numeric text is refused with an example', () => {
    assert.match(submitPrice('cheap').errors.price, /^Enter the price as a number, like 1,250/);
  });

  test('a dollar sign keeps a selected dollar currency', () => {
    assert.equal(detectCurrency('$40', 'CAD'), 'CAD');
  });

  test('a saved price is unchanged by reopening the form', () => {
    const property = fc.property(fc.nat(1e8), fc.constantFrom(...CURRENCIES), (cents, currency) => {
      assert.equal(parseTypedPrice(formatPriceInput(cents, currency), currency), cents);
    });
    fc.assert(property, { seed: 5, numRuns: 2000 });
  });
});

describe('date', () => {
  const today = '2027-03-13';

  test('a shorter month moves the day to its end', () => {
    assert.equal(changeDatePart('2024-01-31', { part: 'month', value: 1, today }), '2024-02-29');
  });

  test('a later year cannot pass today', () => {
    assert.equal(changeDatePart('2026-12-25', { part: 'year', value: 2027, today }), today);
  });

  test('no future month or day is offered', () => {
    const [month, day] = listDateParts(today, today);

    assert.deepEqual([month.options.at(-1).label, day.options.at(-1).label], ['Mar', '13']);
  });
});
