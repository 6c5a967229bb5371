import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildEdit,
  buildFormValues,
  convertFormToFields,
  createModelFormSchema,
} from '../../app/components/catalog/modelFormValues.js';
import { getUnits } from '../../app/utils/units.js';

const MODEL = {
  brand: 'Sony',
  modelNumber: 'PVM-20M2U',
  type: 'broadcast',
  screenSizeIn: 20,
  scanType: '15khz',
  weightKg: 30.5,
  tvLines: null,
  tubeType: null,
  inputs: ['RGB'],
  yearFrom: 1996,
  yearTo: null,
  notes: '',
};

function submitForm(typedValues, units = getUnits('US')) {
  const values = { ...buildFormValues(MODEL, units), ...typedValues };
  const { value, error } = createModelFormSchema(units).validate(values);
  assert.ifError(error);
  const fields = convertFormToFields(value, { originalModel: MODEL, units });
  return buildEdit(fields, { originalModel: MODEL, latestModel: MODEL });
}

test('an untouched form gives no edit', () => {
  assert.equal(submitForm({}), null);
});

test('an edit holds only the changed field and its expected value', () => {
  assert.deepEqual(submitForm({ yearFrom: '' }), { yearFrom: null, expected: { yearFrom: 1996 } });
});

test('a decimal comma is read as a decimal point', () => {
  assert.equal(submitForm({ screenSizeIn: '19,5' }).screenSizeIn, 19.5);
});

test('typed inputs are added to the selected ones', () => {
  assert.deepEqual(submitForm({ otherInputs: ' VTR,, RGBI ' }).inputs, ['RGB', 'VTR', 'RGBI']);
});

test('a weight typed in pounds is sent in kilograms', () => {
  assert.equal(Math.round(submitForm({ weightKg: '304' }).weightKg), 138);
});

test('a weight typed in kilograms is sent as it is', () => {
  assert.equal(submitForm({ weightKg: '31,5' }, getUnits('DE')).weightKg, 31.5);
});

test('"Not sure" clears the scan type', () => {
  assert.equal(submitForm({ scanType: '' }).scanType, null);
});
