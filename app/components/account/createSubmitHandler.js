import { Keyboard } from 'react-native';
import { applyServerError } from '../../hooks/useJoiForm.js';

/** Returns a handler that validates `form`, awaits `sendValues` and shows its failure in the form. */
export function createSubmitHandler(form, sendValues) {
  const submitForm = form.handleSubmit(async (values) => {
    // The keyboard could cover the error message.
    Keyboard.dismiss();
    try {
      await sendValues(values);
    } catch (error) {
      if (error.code === 'unreachable') {
        form.setError('root', { type: 'unreachable', message: error.message });
      } else {
        applyServerError(form, error);
      }
    }
  });
  const { isSubmitting } = form.formState;
  // The keyboard's return key stays enabled during a submission.
  return () => (isSubmitting ? undefined : submitForm());
}
