// A spreadsheet that expects another separator ignores the quotes, and starts cells inside the text.
const FORMULA_START_PATTERN = /(^|[,;\t\r\n])(?=['" ]*[=+\-@＝＋－＠])/g;
const ESCAPED_START_PATTERN = /(^|[,;\t\r\n])'(?=['" ]*[=+\-@＝＋－＠])/g;

/** Puts an apostrophe wherever a spreadsheet could start to read `text` as a formula. */
export function escapeFormulas(text) {
  return text.replace(FORMULA_START_PATTERN, "$1'");
}

export function unescapeFormulas(text) {
  return text.replace(ESCAPED_START_PATTERN, '$1');
}
