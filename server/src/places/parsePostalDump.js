import { isCountryCode } from '@scanline-scout/common/countries.js';
import { getPostalKey } from '@scanline-scout/common/postalCodes.js';
import { parse } from 'csv-parse/sync';

const COLUMN_INDEXES = { country: 0, postalCode: 1, town: 2, lat: 9, lng: 10 };

/** Dumps have no quoting and may hold a lone quote, but a spreadsheet can quote every cell. */
function cleanCell(cell) {
  return cell.trim().replace(/^"(.*)"$/, '$1');
}

function parseCoordinate(text, limit) {
  const degrees = text ? Number(text.replace(',', '.')) : NaN;
  return Math.abs(degrees) <= limit ? degrees : null;
}

function parseRecord(record) {
  if (record.length <= COLUMN_INDEXES.lng) {
    return { error: `expected 12 tab-separated columns, found ${record.length}` };
  }
  const country = record[COLUMN_INDEXES.country].toUpperCase();
  if (!isCountryCode(country)) {
    return { error: `"${country}" is not a country code` };
  }
  const postalCode = record[COLUMN_INDEXES.postalCode];
  const postalKey = getPostalKey(postalCode, country);
  if (!postalKey) {
    return { error: `"${postalCode}" is not a postal code of ${country}` };
  }
  const lat = parseCoordinate(record[COLUMN_INDEXES.lat], 90);
  const lng = parseCoordinate(record[COLUMN_INDEXES.lng], 180);
  if (lat === null || lng === null || (lat === 0 && lng === 0)) {
    return { error: `postal code ${postalCode} has no valid coordinates` };
  }
  return { row: { country, postalKey, town: record[COLUMN_INDEXES.town], lat, lng } };
}

/** Parses a GeoNames postal dump to `{rows, errors}`. Each error names its line. */
export function parsePostalDump(contents) {
  const records = parse(contents, {
    bom: true,
    delimiter: '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
    quote: false,
    info: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
  });
  const rows = [];
  const errors = [];
  for (const { record, info } of records) {
    const { row, error } = parseRecord(record.map(cleanCell));
    if (error) {
      errors.push(`line ${info.lines}: ${error}`);
    } else {
      rows.push(row);
    }
  }
  return { rows, errors };
}
