import { Joi, VALIDATION_OPTIONS, idField } from '@scanline-scout/common/schemas/fields.js';
import { ApiError, createNotFoundError } from './apiError.js';

/** Returns a function that returns its validated input, or throws a 400 naming each bad field. */
export function compileValidator(schema) {
  const configuredSchema = schema.label('The request').prefs(VALIDATION_OPTIONS);
  return (input) => {
    const { value, error } = configuredSchema.validate(input ?? {});
    if (!error) {
      return value;
    }
    const fields = {};
    for (const { path, message } of error.details) {
      fields[path.join('.')] ??= message;
    }
    throw new ApiError(400, 'invalid_input', error.details[0].message, fields);
  };
}

/** The `params` schema of a route whose path parameters are all ids. */
export function createIdParamsSchema(...names) {
  return Joi.object(Object.fromEntries(names.map((name) => [name, idField.required()])));
}

/** Clients such as axios send a Content-Type with an empty body, which Fastify would fail to parse. */
async function removeEmptyBodyContentType({ headers }) {
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) {
    delete headers['content-type'];
  }
}

/** Lets routes declare joi schemas as `schema: {params, querystring, body}`. */
export function registerValidation(app) {
  app.addHook('onRequest', removeEmptyBodyContentType);
  app.setValidatorCompiler(({ schema, httpPart }) => {
    const validate = compileValidator(schema);
    return (input) => {
      try {
        return { value: validate(input) };
      } catch (error) {
        return { error: httpPart === 'params' ? createNotFoundError('item') : error };
      }
    };
  });
}
