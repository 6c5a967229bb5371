import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseCollectionFile } from '../../../server/src/collectionFiles/parseCollectionFile.js';
import { ApiError } from '../../../server/src/http/apiError.js';
import { createTitleReader } from '../../../server/src/titles/titleReader.js';
import { STARTER_MODELS } from '../titles/support.js';

const { readTitle } = createTitleReader(STARTER_MODELS);
const now = new Date('2027-03-13T12:00:00Z');

function parseFile(content, options = {}) {
  const { items, report } = parseCollectionFile(Buffer.from(content), {
    options,
    homeCurrency: 'USD',
    readTitle,
    now,
  });
  return { items, ...report };
}

function parseColumn(header, cells, options) {
  return parseFile(
    [`Name;${header}`, ...cells.map((cell) => `Tube TV;${cell}`)].join('\n'),
    options,
  );
}

function listValues({ items }, field) {
  return items.map((item) => item[field]);
}

test('a German sheet with a title row comes through', () => {
  const { items, errors } = parseFile(
    '\ufeffMeine Röhren, Stand 2027;;;;\r\n;;;;\r\nMarke;Modell;Seriennummer;Kaufpreis;Kaufdatum\r\n' +
      'sony;pvm 20m4e;0012345;1.250,00 €;23.10.2022\r\n;;;;\r\n',
  );

  assert.deepEqual(errors, []);
  const [{ rowNumber, model, serialNumber, pricePaidCents, currency, acquiredOn }] = items;
  assert.deepEqual(
    [rowNumber, model.modelNumber, serialNumber, pricePaidCents, currency, acquiredOn],
    [4, 'PVM-20M4E', '0012345', 125_000, 'EUR', '2022-10-23'],
  );
});

for (const [header, cell, field, expected] of [
  ['Acquired', '2022-10-03T23:30:00-07:00', 'acquiredOn', '2022-10-03'],
  ['Acquired', '10/23/22', 'acquiredOn', '2022-10-23'],
  ['Acquired', '23-Oct-98', 'acquiredOn', '1998-10-23'],
  ['Acquired', 'Monday, October 3rd, 2022', 'acquiredOn', '2022-10-03'],
  ['Acquired', '3. März 2022', 'acquiredOn', '2022-03-03'],
  ['Acquired', '44857', 'acquiredOn', '2022-10-23'],
  ['Acquired', 'N/A', 'acquiredOn', null],
  ['Acquired', 'May 2019', 'notes', 'Acquired 2019-05.'],
  ['Manufactured', 'Mar-98', 'manufacturedOn', '1998-03'],
  ['Manufactured', '3/1998', 'manufacturedOn', '1998-03'],
  ['Year', '1998.0', 'manufacturedOn', '1998'],
  ['Price', '$1,250.50', 'pricePaidCents', 125_050],
  ['Price', '￥１２，０００', 'pricePaidCents', 12_000],
  ['Year', 'c. 2004', 'manufacturedOn', '2004'],
  ['Price', '~$50', 'pricePaidCents', 5000],
  ['Price', '$ -', 'pricePaidCents', null],
  ['Hours', 'ca. 300', 'hours', 300],
  ['Price', 'free', 'pricePaidCents', 0],
  ['Price (GBP)', '40', 'currency', 'GBP'],
  ['Preis in €', '40,-', 'currency', 'EUR'],
  ['Original Price', '$999', 'pricePaidCents', null],
  ['Hours', '12.500 h', 'hours', 12_500],
  ['Hours', '32.5k', 'hours', 32_500],
  ['S/N', '="007"', 'serialNumber', '007'],
  ['S/N', "'007", 'serialNumber', '007'],
  ['Notes', '20" tube', 'notes', '20" tube'],
]) {
  test(`${header} "${cell}" gives ${field} ${expected}`, () => {
    assert.deepEqual(listValues(parseColumn(header, [cell]), field), [expected]);
  });
}

for (const [header, cell, message] of [
  ['Acquired', '30.02.2022', /Acquired "30.02.2022" isn't a date/],
  ['Acquired', '2031-01-05', /is in the future/],
  ['Price', 'traded', /Price paid "traded" isn't a price/],
  ['Price', '2000000', /between 0 and 1,000,000/],
  ['Serial', '1.23457E+14', /saved as a number/],
  ['Hours', 'low', /Hours "low" isn't a number/],
  ['Serial', 'x'.repeat(201), /Serial number can be at most 200/],
  ['Notes', 'dim;needs caps', /more cells than the header/],
]) {
  test(`a row with ${header} "${cell.slice(0, 20)}" is named, and the others load`, () => {
    const result = parseColumn(header, ['', cell, '']);

    assert.deepEqual(listValues(result, 'rowNumber'), [2, 4]);
    assert.equal(result.errors[0].rowNumber, 3);
    assert.match(result.errors[0].message, message);
  });
}

test('one unambiguous date decides the order of its column', () => {
  const result = parseColumn('Date', ['03/04/2022', '12/25/2021']);

  assert.deepEqual(listValues(result, 'acquiredOn'), ['2022-03-04', '2021-12-25']);
  assert.deepEqual(result.dateQuestions, []);
});

test('a date that contradicts the chosen order is a bad row', () => {
  const result = parseColumn('Date', ['03/04/2022', '12/25/2021', '25/12/2021'], {
    acquiredOrder: 'dmy',
  });

  assert.deepEqual(listValues(result, 'acquiredOn'), ['2022-04-03', '2021-12-25']);
});

test('a column of dates in either order is read correctly or asked about', () => {
  const dayArbitrary = fc
    .date({ min: new Date('1990-01-01'), max: now, noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  const property = fc.property(
    fc.array(dayArbitrary, { minLength: 1, maxLength: 3 }),
    fc.constantFrom('$3.$2.$1', '$3/$2/$1', '$2/$3/$1', '$2-$3-$1', '$1/$2/$3'),
    (days, format) => {
      const result = parseColumn(
        'Date',
        days.map((day) => day.replace(/(\d+)-(\d+)-(\d+)/, format)),
      );
      fc.pre(result.dateQuestions.length === 0);
      assert.deepEqual(listValues(result, 'acquiredOn'), days);
    },
  );
  fc.assert(property, { seed: 19, numRuns: 300 });
});

test('a list with no header keeps its first row', () => {
  const result = parseFile('Sony PVM-14L2\nZenith TV\nRCA TV', { columns: ['title'] });

  assert.equal(result.hasHeader, false);
  assert.deepEqual(listValues(result, 'title'), ['Sony PVM-14L2', 'Zenith TV', 'RCA TV']);
});

for (const content of ['My CRTs\nName\nZenith TV', 'My CRTs, 2024\nName,Room\nZenith TV,Attic']) {
  test(`a title above one known header is skipped in ${JSON.stringify(content)}`, () => {
    assert.deepEqual(listValues(parseFile(content), 'title'), ['Zenith TV']);
  });
}

test('a Model cell of no known scheme stays readable as a model number', () => {
  const [item] = parseFile('Name,Model\nTRS-80 Video Display,26-1201').items;

  assert.equal(readTitle(item.title).modelNumber, '26-1201');
});

test('unknown headers can be declared and assigned', () => {
  const result = parseFile('Prix;Poste\n40;Thomson TV', {
    hasHeader: true,
    columns: ['pricePaid', 'title'],
  });

  assert.deepEqual(listValues(result, 'title'), ['Thomson TV']);
});

test('a total is not a set', () => {
  assert.deepEqual(listValues(parseFile('Name,Price\nZenith TV,40\nTotal,40'), 'title'), [
    'Zenith TV',
  ]);
});

test('a model that the catalog lacks is kept in the title', () => {
  const result = parseFile('Name,Manufacturer,Model\nKitchen TV,Zenith Radio Corp.,K820Y');

  assert.deepEqual(listValues(result, 'title'), ['Zenith Kitchen TV model K820Y']);
});

for (const [description, content, message] of [
  ['Windows-1252', Buffer.from('Name\nRöhre', 'latin1'), /Save As, then "CSV UTF-8"/],
  ['UTF-16', Buffer.from('Name\nTV', 'utf16le'), /Save As, then "CSV UTF-8"/],
  ['only a header', 'Name,Model\n', /no rows/],
  ['no content', '', /no rows/],
  ['2,001 rows', `Name\n${'TV\n'.repeat(2001)}`, /up to 2,000 rows/],
  ['an unclosed quote', 'Name,Notes\nTV,\nTV,"dim\nTV,', /Row 3 opens a quotation mark/],
]) {
  test(`a file with ${description} is refused with its cause`, () => {
    assert.throws(() => parseFile(content), { statusCode: 400, message });
  });
}

test('any text gives a result or a refusal', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...',;"\n\r\t '.split(''),
      'Name',
      'Date',
      'Price',
      'Year',
      'Hours',
      'May',
      '12',
      '2020',
      '/',
    ),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const property = fc.property(
    fc.constantFrom('', 'Name,Date,Price,Year\nTV,'),
    fc.array(fragment, { maxLength: 20 }),
    (start, fragments) => {
      try {
        return parseFile(start + fragments.join('')).items.every((item) => item.title !== '');
      } catch (error) {
        return error instanceof ApiError;
      }
    },
  );
  fc.assert(property, { seed: 19, numRuns: 1000 });
});
