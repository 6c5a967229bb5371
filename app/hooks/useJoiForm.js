import { joiResolver } from '@hookform/resolvers/joi';
import { VALIDATION_OPTIONS } from '@scanline-scout/common/schemas/fields.js';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../service/apiClient.js';

/** `useForm`, validated by `schema` with the same options and messages as the server. */
export function useJoiForm(schema, options) {
  return useForm({ resolver: joiResolver(schema, VALIDATION_OPTIONS), ...options });
}

/** Sets `error.fields` on the matching fields of `form`, or `errors.root` when none matches. */
export function applyServerError(form, error) {
  const fieldErrors = Object.entries(error.fields ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  if (fieldErrors.length === 0) {
    form.setError('root', { type: 'server', message: getErrorMessage(error) });
  }
  fieldErrors.forEach(([name, message], index) => {
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
  });
}
