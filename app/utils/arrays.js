/** Returns `values` without `value` if it is present, and with it otherwise. */
export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
