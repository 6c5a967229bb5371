import { MAX_TITLE_LENGTH } from '@scanline-scout/common/limits.js';
import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';

function joinNames(...names) {
  return names.filter(Boolean).join(' ');
}

function containsName(text, name) {
  return getNameKey(text).includes(getNameKey(name));
}

/** A space leaves a number's end in doubt. The reader would cut a number at a slash. */
function labelModelNumber(title, modelNumber) {
  return modelNumber === '' || modelNumber.includes('/')
    ? title
    : title.replace(modelNumber, () => `model ${modelNumber.replaceAll(' ', '-')}`);
}

/**
 * Returns `{title, model}` for a row's Name, Brand and Model cells. Without a catalog model, the
 * title takes in the brand and number, so that they are kept and link when the catalog gains them.
 */
export function identifySet({ title = '', brand: brandText = '', modelNumber = '' }, readTitle) {
  const titleReading = readTitle(title);
  // The Brand cell may be "Apple Computer, Inc.", or the factory that built another brand's set.
  const brand = readTitle(brandText).brand ?? titleReading.brand ?? brandText;
  const model = modelNumber
    ? readTitle(joinNames(brand, modelNumber)).model
    : (titleReading.model ?? readTitle(joinNames(brand, title)).model);
  if (model && title) {
    return { title, model };
  }
  // The reader takes a number of no known scheme only after the brand or the word "model".
  const plainNames = containsName(title, modelNumber)
    ? [title]
    : [joinNames(title, modelNumber), joinNames(title, 'model', modelNumber)];
  const names = [...plainNames, labelModelNumber(plainNames[0], modelNumber)];
  const fullNames = names.map((name) =>
    titleReading.brand || containsName(name, brand) ? name : joinNames(brand, name),
  );
  const fullName = fullNames.find((name) => model || readTitle(name).modelNumber) ?? fullNames[0];
  return { title: fullName.length > MAX_TITLE_LENGTH && title ? title : fullName, model };
}
