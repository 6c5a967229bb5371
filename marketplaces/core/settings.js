import Joi from 'joi';

export const textSetting = Joi.string().trim().empty('');

// Joi's default message for a pattern mismatch would quote the secret.
export const secretSetting = textSetting
  .pattern(/^[\x21-\x7e]+$/)
  .message('{#label} must contain only printable ASCII characters and no spaces');

export const urlSetting = textSetting.uri({ scheme: ['http', 'https'] });

export const baseUrlSetting = urlSetting
  .replace(/\/+$/, '')
  .pattern(/^[^@?#]+$/)
  .message('{#label} must not contain credentials, a query string or a fragment');

/**
 * Creates the schema of a setting that holds 1 to `maxCount` entries divided by `separator`.
 * `parseEntry(text)` returns null for an invalid entry.
 */
export function createListSetting({ separator, maxCount, example, parseEntry = (text) => text }) {
  return textSetting.custom((value, helpers) => {
    const entryTexts = value
      .split(separator)
      .map((text) => text.trim())
      .filter(Boolean);
    if (entryTexts.length === 0 || entryTexts.length > maxCount) {
      return helpers.message('{#label} must have 1 to {#maxCount} entries', { maxCount });
    }
    const entries = entryTexts.map((text) => parseEntry(text));
    if (entries.includes(null)) {
      return helpers.message('{#label} has the invalid entry "{#entry}" (example: "{#example}")', {
        entry: entryTexts[entries.indexOf(null)],
        example,
      });
    }
    return entries;
  });
}

/** Returns the variables that `schemas` names, or throws an Error naming each invalid one. */
export function parseSettings(environment, schemas) {
  const { value, error } = Joi.object(schemas).validate(
    { ...environment },
    { abortEarly: false, stripUnknown: true, errors: { wrap: { label: false } } },
  );
  if (error) {
    // Joi's error object holds the whole environment, so only its message is passed on.
    throw new Error(error.message);
  }
  return value;
}
