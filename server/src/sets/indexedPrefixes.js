// The token index finds a frequent token about ten times faster than a frequent prefix. So the
// prefixes that most sets share are also stored as tokens, and searched for as such.

// No stem may start another. A stored set lacks a newly added one until it is
// refreshed: raise `SEARCH_TEXT_VERSION`, and add it to the stored tokens in a migration.
export const FREQUENT_STEMS =
  `sony panasonic jvc toshiba sharp philip magnavox rca zenith samsung sanyo
  sylvania emerson hitachi mitsubishi grundig ikegami commodore apple ibm nec dell compaq viewsonic
  trinitron wega pvm bvm kv ct av crt tube monitor fernseh broadcast computer arcade portable color
  video vcr vhs dvd combo component composite svideo rgb scart vga retro gaming vintage remote
  tested working part pickup`.split(/\s+/);
// Sizes, which also start most model numbers.
const TWO_DIGIT_NUMBER = String.raw`[1-3]\d`;

const STEM_PATTERN = [...FREQUENT_STEMS, TWO_DIGIT_NUMBER].join('|');
const PREFIX_PATTERN = new RegExp(`^(${STEM_PATTERN})(?:${STEM_PATTERN})?`);

/** Returns the first stem of `token`, and its first two: "pvm" and "pvm20" for "pvm20m2u". */
export function listIndexedPrefixes(token) {
  return [...(PREFIX_PATTERN.exec(token) ?? [])];
}

export function isIndexedPrefix(prefix) {
  return listIndexedPrefixes(prefix).includes(prefix);
}
