const CENTIMETERS_PER_INCH = 2.54;
// Tubes whose size was sold under another number of inches than rounding gives.
const NOMINAL_INCHES_BY_CENTIMETERS = { 37: 14, 42: 16, 45: 17, 55: 21, 72: 29 };

export function convertToNominalInches(sizeCm) {
  return NOMINAL_INCHES_BY_CENTIMETERS[sizeCm] ?? Math.round(sizeCm / CENTIMETERS_PER_INCH);
}
