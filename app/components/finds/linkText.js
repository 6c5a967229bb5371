/** Returns the first link in shared or copied `text`, which is often a sentence, or empty text. */
export function extractLink(text) {
  return /https?:\/\/\S+/i.exec(text)?.[0] ?? '';
}
