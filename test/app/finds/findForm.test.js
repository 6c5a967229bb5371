import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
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
import { mergeCachedDetail } from '../../../app/components/sets/setDetailQuery.js';
import { CURRENCIES, detectCurrency, formatPriceInput } from '../../../app/utils/priceInput.js';
import { createDraft } from '../../../app/service/drafts/draft.js';
import { createSet, createSetDetail } from '../support/sets.js';

const REQUIRED_VALUES = { title: 'Old TV', postalCode: '60614' };

/** Returns the request `fields` for the entered values, or the `errors` by field. */
function submitForm(enteredValues, draftOptions = { type: 'find' }) {
  const draft = createDraft(draftOptions);
  const values = { ...convertDraftToValues(draft, 'US'), ...enteredValues };
  const { value, error } = createFindFormSchema(draft).validate(values, VALIDATION_OPTIONS);
  if (error) {
    return {
      errors: Object.fromEntries(error.details.map(({ path, message }) => [path[0], message])),
    };
  }
  return applyValuesToDraft(draft, value);
}

function submitPrice(price) {
  const currency = detectCurrency(price, 'USD');
  return submitForm({ ...REQUIRED_VALUES, kind: 'bought', price, currency });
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

  test('a sighting of a listing needs nothing, and says neither "still there" nor "gone"', () => {
    const set = { id: '1', source: 'marketplace', status: 'ended' };

    const { fields } = submitForm({}, { type: 'sighting', set });

    assert.deepEqual([fields.sighting, fields.location], [null, null]);
  });

  test('text left in a hidden field is neither checked nor sent', () => {
    const position = { lat: 1, lng: 2 };
    const hiddenValues = { postalCode: '6', price: 'abc' };

    const { fields } = submitForm({ title: 'TV', placeMode: 'gps', position, ...hiddenValues });

    assert.deepEqual([fields.location, fields.pricePaidCents], [position, null]);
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

describe('editing a cached find', () => {
  const cachedDetail = createSetDetail({
    source: 'community',
    ownFind: { kind: 'spotted', date: '2027-03-01', notes: '', photos: [] },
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
    const set = mergeCachedDetail(createSet({ modelId: '7', modelNumber: 'KV-1' }), cachedDetail);

    const { fields } = submitForm({ postalCode: '60614' }, { type: 'edit', set });

    assert.equal(fields.modelId, '7');
  });
});

describe('price', () => {
  const acceptedPrices = [
    ['', null, 'USD'],
    ['0', 0, 'USD'],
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

      assert.deepEqual([fields.pricePaidCents, fields.currency], expected);
    });
  }

  for (const text of ['-5', '1,000,000.01']) {
    test(`"${text}" is out of range`, () => {
      assert.equal(submitPrice(text).errors.price, 'Price must be between 0 and 1,000,000.');
    });
  }

  test('non-numeric text is refused with an example', () => {
    assert.equal(submitPrice('cheap').errors.price, 'Enter the price as a number, like 1,250.');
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
