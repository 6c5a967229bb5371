import { Joi, currencyField, keywordField } from './fields.js';

export const MAX_IMPORT_ROW_COUNT = 2000;
export const MAX_IMPORT_COLUMN_COUNT = 100;
export const MAX_IMPORT_MEGABYTES = 5;

/** What a column can hold, in the order and with the headers of an export. */
export const COLUMN_LABELS = {
  title: 'Name',
  brand: 'Brand',
  modelNumber: 'Model',
  serialNumber: 'Serial number',
  manufacturedOn: 'Manufactured',
  itemCondition: 'Condition',
  hours: 'Hours',
  acquiredOn: 'Acquired',
  pricePaid: 'Price paid',
  currency: 'Currency',
  repairNotes: 'Repairs',
  notes: 'Notes',
  itemId: 'Scanline Scout ID',
};
export const IGNORED_COLUMN = 'ignored';

export const DATE_ORDERS = ['dmy', 'mdy'];
/** The import option that tells how to read the dates of each field. */
export const DATE_ORDER_OPTIONS = {
  acquiredOn: 'acquiredOrder',
  manufacturedOn: 'manufacturedOrder',
};

function parseColumnList(text, helpers) {
  const columns = text.split(',').map((field) => field.trim() || IGNORED_COLUMN);
  const fields = columns.filter((field) => field !== IGNORED_COLUMN);
  const isValid =
    fields.every((field) => Object.keys(COLUMN_LABELS).includes(field)) &&
    new Set(fields).size === fields.length;
  return isValid
    ? columns
    : helpers.message(
        `Columns can each be one of these, once: ${Object.keys(COLUMN_LABELS).join(', ')}.`,
      );
}

const dateOrderField = keywordField.valid(...DATE_ORDERS).label('Date order');

export const importOptionsSchema = Joi.object({
  // `?dryRun` has an empty value.
  dryRun: Joi.boolean().truthy('', '1').falsy('0').default(false),
  columns: Joi.string().custom(parseColumnList).label('Columns'),
  hasHeader: Joi.boolean(),
  currency: currencyField,
  acquiredOrder: dateOrderField,
  manufacturedOrder: dateOrderField,
});
