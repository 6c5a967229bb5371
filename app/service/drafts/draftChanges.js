/** A price and its currency are one value. A request has one price, and names it `currency`. */
export const CURRENCY_FIELDS = { priceCents: 'currency', pricePaidCents: 'pricePaidCurrency' };

function serializeValue(value) {
  const sortedKeys = value && typeof value === 'object' ? Object.keys(value).sort() : null;
  return JSON.stringify(value ?? '', sortedKeys);
}

/** Compares two values of a field. Null, undefined and empty text all mean "none". */
export function isSameValue(first, second) {
  return serializeValue(first) === serializeValue(second);
}

function listChangedFields(original, values) {
  const hasChanged = (name) =>
    values[name] !== undefined && !isSameValue(original[name], values[name]);

  return Object.keys(values)
    .filter((name) => !Object.values(CURRENCY_FIELDS).includes(name))
    .map((name) =>
      CURRENCY_FIELDS[name] && values[name] !== null ? [name, CURRENCY_FIELDS[name]] : [name],
    )
    .filter((names) => names.some(hasChanged))
    .flat();
}

export function pickFields(values, names) {
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

function convertToRequest({ pricePaidCurrency, ...values }) {
  return { ...values, currency: pricePaidCurrency ?? values.currency ?? undefined };
}

/** Returns the request body for `values`: those that differ from `original`, or else all. */
export function buildRequestBody(original, values) {
  if (!original) {
    return convertToRequest(values);
  }
  const names = listChangedFields(original, values);
  const expected = convertToRequest(pickFields(original, names));
  return { ...convertToRequest(pickFields(values, names)), expected };
}

/** Converts the server's `conflicts` to the field names of `draft`. */
export function readConflicts({ original, fields }, { currency, ...conflicts }) {
  const isPricePaid = listChangedFields(original, fields).includes('pricePaidCents');
  const priceName = isPricePaid ? 'pricePaidCents' : 'priceCents';
  return currency === undefined
    ? conflicts
    : { [priceName]: original[priceName], [CURRENCY_FIELDS[priceName]]: currency, ...conflicts };
}
