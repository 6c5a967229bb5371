import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildEdit,
  buildFormValues,
  convertFormToFields,
  modelFormSchema,
} from '../../app/components/catalog/modelForm.js';

const MODEL = {
  brand: 'Sony',
  modelNumber: 'PVM-20M2U',
  type: 'broadcast',
  screenSizeIn: 20,
  tubeType: null,
  inputs: ['RGB'],
  yearFrom: 1996,
  yearTo: null,
  notes: '',
};

function submitForm(typedValues) {
  const { value, error } = modelFormSchema.validate({ ...buildFormValues(MODEL), ...typedValues });
  assert.ifError(error);
  return buildEdit(convertFormToFields(value), { originalModel: MODEL, latestModel: MODEL });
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
