import { unescapeFormulas } from './formulaEscapes.js';

const PROSE_FIELDS = ['title', 'itemCondition', 'repairNotes', 'notes'];
const MISSING_VALUE_PATTERN = /^([$€£]? *[-–—?]* *€?|#?n\/a|na|n\.a\.|null|nan|\\N|="")$/i;
// In a column of prose, such as Condition, these words are a value.
const UNKNOWN_VALUE_PATTERN = /^(none|unknown|tbd|unbekannt|desconocido)$/i;
// Spreadsheets keep "0123" as text by saving it as ="0123" or '0123.
const TEXT_MARK_PATTERN = /^="([^"]*)"$|^'(\d+)$/;
const NUMERIC_FIELDS = ['manufacturedOn', 'acquiredOn', 'hours', 'pricePaid'];
const ESTIMATE_MARK_PATTERN = /^(~|(c|ca|approx)\. ?|(ca|circa|approx|about|um) ) */i;

/** Returns the text of a cell, or undefined when it holds no value. */
export function readCell(field, cell = '') {
  const isProse = PROSE_FIELDS.includes(field);
  if (MISSING_VALUE_PATTERN.test(cell) || (!isProse && UNKNOWN_VALUE_PATTERN.test(cell))) {
    return undefined;
  }
  const text = unescapeFormulas(cell.replace(TEXT_MARK_PATTERN, '$1$2'));
  if (isProse) {
    return text;
  }
  // NFKC converts the full-width digits of Japanese keyboards.
  const value = text.normalize('NFKC');
  return NUMERIC_FIELDS.includes(field) ? value.replace(ESTIMATE_MARK_PATTERN, '') : value;
}
