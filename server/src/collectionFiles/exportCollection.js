import { convertCentsToUnits, getCurrencyExponent } from '@scanline-scout/common/money.js';
import { COLUMN_LABELS } from '@scanline-scout/common/schemas/collectionFiles.js';
import { stringify } from 'csv-stringify/sync';
import { escapeFormulas } from './formulaEscapes.js';
import { readAllItems } from './itemQueries.js';

function formatPrice({ pricePaidCents, currency }) {
  return pricePaidCents === null
    ? null
    : convertCentsToUnits(pricePaidCents, currency).toFixed(getCurrencyExponent(currency));
}

/** Returns the user's collection as CSV. Excel needs the byte order mark to read it as UTF-8. */
export async function exportCollection(database, userId) {
  const items = await readAllItems(database, userId);
  const records = items
    .filter((item) => item.isHeld)
    .map((item) => ({ ...item, pricePaid: formatPrice(item) }));
  return stringify(records, {
    bom: true,
    header: true,
    columns: COLUMN_LABELS,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { string: escapeFormulas },
  });
}
