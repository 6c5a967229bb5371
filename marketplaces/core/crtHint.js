const DISPLAY_PATTERN = /\b(tvs?|televisions?|telly|monitors?)\b/i;
const FLAT_PANEL_PATTERN = /\b(lcds?|[oq]?leds?|tft|plasma|flat[ -]?panels?)\b/i;
const CRT_TERMS = '(crts?|cathode[ -]ray|trinitron|tube (tvs?|televisions?|monitors?))';
const CRT_PATTERN = new RegExp(`\\b${CRT_TERMS}\\b`, 'i');
const NEGATED_CRT_PATTERN = new RegExp(
  `(\\b(no|not|non|excluding)|n['’]t)[ -]((an?|any|old|include|contain) ){0,3}${CRT_TERMS}\\b`,
  'i',
);

/**
 * Appends "(CRT)" to a title such as "Lot of monitors" when only the description says so.
 * The server classifies by title, and descriptions are dropped because they hold contact details.
 */
export function appendCrtHint(title, description) {
  const isTitleAmbiguous = DISPLAY_PATTERN.test(title) && !CRT_PATTERN.test(title);
  const describesCrt = CRT_PATTERN.test(description) && !NEGATED_CRT_PATTERN.test(description);
  const mentionsFlatPanel = FLAT_PANEL_PATTERN.test(`${title} ${description}`);
  return isTitleAmbiguous && describesCrt && !mentionsFlatPanel ? `${title} (CRT)` : title;
}
