import { Keyboard } from 'react-native';
import { getErrorMessage } from '../service/apiClient.js';

/** Sets `error.fields` on the matching fields of `form`, or `errors.root` when none matches. */
export function applyServerError(form, error) {
  const fieldErrors = Object.entries(error.fields ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  if (fieldErrors.length === 0) {
    const type = error.code === 'unreachable' ? 'unreachable' : 'server';
    form.setError('root', { type, message: getErrorMessage(error) });
  }
  fieldErrors.forEach(([name, message], index) => {
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
  });
}

/** Returns a handler that validates `form`, awaits `sendValues` and shows its failure in the form. */
export function createSubmitHandler(form, sendValues) {
  const submitForm = form.handleSubmit(async (values) => {
    // The keyboard could cover the error message.
    Keyboard.dismiss();
    try {
      await sendValues(values);
    } catch (error) {
      applyServerError(form, error);
    }
  });
  const { isSubmitting } = form.formState;

  // The keyboard's return key stays enabled during a submission.
  return () => (isSubmitting ? undefined : submitForm());
}
