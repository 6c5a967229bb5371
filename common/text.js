const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Under the `u` flag, the surrogate range matches only unpaired surrogates.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/gu;

/** Lowercases `text` and removes its accents. */
export function foldText(text) {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase().replace(/ß/g, 'ss');
}

/** Removes control characters and unpaired surrogates. PostgreSQL rejects NUL and the latter. */
export function removeUnstorableCharacters(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}
