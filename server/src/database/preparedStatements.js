const namesByText = new Map();

/**
 * Names `statement`, so that each connection parses and plans it once. It suits a frequent lookup by
 * key: the text must have few variants, and the best plan must not depend on the values.
 */
export function prepareStatement({ text, values }) {
  if (!namesByText.has(text)) {
    namesByText.set(text, `statement_${namesByText.size}`);
  }
  return { name: namesByText.get(text), text, values };
}
