const DISPLAY_PATTERN = /\b(tvs?|televisions?|telly|monitors?)\b/i;
const FLAT_PANEL_PATTERN = /\b(lcds?|[oq]?leds?|tft|plasma|flat[ -]?panels?)\b/i;
const CRT_TERMS = '(crts?|cathode[ -]ray|trinitron|tube (tvs?|televisions?|monitors?))';
const CRT_PATTERN = new RegExp(`\\b${CRT_TERMS}\\b`, 'i');
const NEGATED_CRT_PATTERN = new RegExp(
  `(\\b(no|not|non|excluding)|n['’]t)[ -]((an?|any|old|include|contain) ){0,3}${CRT_TERMS}\\b`,
  'i',
);
const COUNT_TERMS =
  '(\\d{1,3}|one|two|three|four|five|six|seven|eight|nine|ten|twelve|several|some)';
// "4 CRT monitors", "(2) Dell CRTs", "CRT and LCD monitors" or "LCDs and a tube TV".
const ITEMIZED_CRT_PATTERN = new RegExp(
  [
    `\\b${COUNT_TERMS}( ?x|\\))? ((?!lcd|led)[\\w"-]+ ){0,2}${CRT_TERMS}\\b`,
    `\\b${CRT_TERMS}( \\w+)?( and | & |/)(\\w+ )?${FLAT_PANEL_PATTERN.source}`,
    `${FLAT_PANEL_PATTERN.source}( \\w+)?( and | & |/)(an? )?${CRT_TERMS}\\b`,
  ].join('|'),
  'i',
);

/**
 * Appends "(CRT)" to a title such as "Lot of monitors" when only the description says so.
 * The server classifies by title, and descriptions are dropped because they hold contact details.
 */
export function appendCrtHint(title, description) {
  const isTitleAmbiguous =
    DISPLAY_PATTERN.test(title) && !CRT_PATTERN.test(title) && !FLAT_PANEL_PATTERN.test(title);
  // Next to flat panels, a mere mention ("CRT disposal rules apply") does not offer one.
  const crtPattern = FLAT_PANEL_PATTERN.test(description) ? ITEMIZED_CRT_PATTERN : CRT_PATTERN;
  const describesCrt = crtPattern.test(description) && !NEGATED_CRT_PATTERN.test(description);
  return isTitleAmbiguous && describesCrt ? `${title} (CRT)` : title;
}
