import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SET_TYPES } from '@scanline-scout/common/enums.js';
import fc from 'fast-check';
import { parseModelCsv } from '../../../server/src/models/parseModelCsv.js';
import { readStarterCatalog } from '../../../server/src/models/starterCatalog.js';
import { OperatorError } from '../../../server/src/operatorError.js';

const HEADER = 'brand,modelNumber,type,screenSizeIn,inputs,yearFrom';
const ROW = 'Sony,GDM-W900,computer,22.5,VGA|RGB,1996';
const EXPECTED_MODEL = {
  brand: 'Sony',
  modelNumber: 'GDM-W900',
  type: 'computer',
  screenSizeIn: 22.5,
  inputs: ['VGA', 'RGB'],
  yearFrom: 1996,
};

for (const [description, text] of Object.entries({
  'a byte order mark and CRLF': `\ufeff${HEADER}\r\n${ROW}\r\n`,
  'semicolons and a decimal comma': `sep=;\n${HEADER.replaceAll(',', ';')}\nSony;GDM-W900;computer;22,5;VGA, RGB;1996`,
  tabs: `${HEADER}\tnotes\ttubeType\n${ROW}\t\t`.replaceAll(',', '\t'),
  'an empty cell between tabs': `notes,${HEADER}\n,${ROW}`.replaceAll(',', '\t'),
  'a title and empty rows': `My monitors\n\n${HEADER}\n,,,,,\n${ROW}\n\n`,
  'a repeated header': `${HEADER}\n${ROW}\n${HEADER}`,
  'labels and units':
    'Make, Model No., Type, Screen size (in), Inputs, First year\nSony, GDM-W900, Computer monitor, 22.5", "VGA, RGB", "1,996"',
  'placeholders for missing values': `${HEADER},tubeType,yearTo\n${ROW},N/A,-`,
})) {
  test(`a file with ${description} gives the same model`, () => {
    assert.deepEqual(parseModelCsv(text), {
      models: [EXPECTED_MODEL],
      errors: [],
      ignoredColumns: [],
    });
  });
}

for (const [row, expectedError] of [
  ['Sony,,tv', 'Model number is required.'],
  ['Sony,KV-1,tv,big', 'Screen size must be a number. Found "big".'],
  ['sony,gdm w900,computer', 'sony gdm w900 repeats line 2.'],
  [
    'Sony,KV-1,tv,13,RF,RGB,1990',
    'It has more cells than the header. Quote values that hold the separator.',
  ],
  ['L\ufffdwe,P115,tv', 'It has characters that are not UTF-8. Save the file as "CSV UTF-8".'],
  [
    'Philips,1.07E+07,computer',
    'Model number "1.07E+07" was saved as a number. Format the column as text.',
  ],
]) {
  test(`the row ${row} is named and skipped`, () => {
    const { models, errors } = parseModelCsv(`${HEADER}\n${ROW}\n${row}`);
    assert.deepEqual([models, errors], [[EXPECTED_MODEL], [`Line 3: ${expectedError}`]]);
  });
}

test('a file without the required columns is refused', () => {
  assert.throws(() => parseModelCsv('brand,size\nSony,20'), /brand, modelNumber, type/);
});

test('an unclosed quote is refused with its line', () => {
  assert.throws(() => parseModelCsv(`${HEADER}\n"${ROW}`), /Invalid CSV.*line 2/);
});

test('an unclosed quote before a later quote is reported', () => {
  const { errors } = parseModelCsv(`${HEADER}\nSony,KV-1,tv,13,"RF\nSony,KV-2,tv,13,"RF"\n`);
  assert.match(errors[0], /^Line 3: A quote on an earlier line is not closed/);
});

test('line numbers stay correct after a cell with CRLF line breaks', () => {
  const { errors } = parseModelCsv(`${HEADER}\r\nSony,KV-1,tv,13,"RF\r\nRGB"\r\nSony,,tv\r\n`);
  assert.deepEqual(errors, ['Line 4: Model number is required.']);
});

test('a UTF-16 file is refused by name', () => {
  const text = Buffer.from(`\ufeff${HEADER}\n${ROW}`, 'utf16le').toString('utf8');
  assert.throws(() => parseModelCsv(text), /UTF-16/);
});

test('any text is parsed or refused with an OperatorError', () => {
  const fragment = fc.constantFrom(HEADER, ROW, '\n', '\r', '"', ',', ';', '\t', ' ', 'x', '\0');
  const property = fc.property(fc.array(fragment), (fragments) => {
    try {
      return Array.isArray(parseModelCsv(fragments.join('')).models);
    } catch (error) {
      return error instanceof OperatorError;
    }
  });
  fc.assert(property, { seed: 3, numRuns: 2000 });
});

test('the starter catalog has no invalid row and covers every type', async () => {
  const { models, errors } = await readStarterCatalog();
  assert.deepEqual(errors, []);
  assert.deepEqual(new Set(models.map((model) => model.type)), new Set(SET_TYPES));
});

for (const [header, cell, field, expectedValue] of [
  ['Scan type', '15 kHz', 'scanType', '15khz'],
  ['TVL', '"1,000 lines"', 'tvLines', 1000],
  ['Weight (kg)', '31', 'weightKg', 31],
  ['Weight', '31 kg', 'weightKg', 31],
  ['Weight', '100 lbs', 'weightKg', 45.36],
]) {
  test(`${cell} under "${header}" is read as ${field} ${expectedValue}`, () => {
    const { models } = parseModelCsv(`brand,model,type,${header}\nSony,PVM-20M2U,pvm,${cell}\n`);
    assert.equal(models[0][field], expectedValue);
  });
}
