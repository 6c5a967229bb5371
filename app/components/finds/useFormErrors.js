import { useEffect } from 'react';

const FORM_FIELDS_BY_SERVER_FIELD = {
  modelId: 'title',
  place: 'town',
  priceCents: 'price',
  pricePaidCents: 'pricePaid',
};

/** Shows the server's `refusal` of a draft on `form`, and clears each error when its cause goes. */
export function useFormErrors(form, refusal) {
  const { setError, clearErrors, subscribe, trigger } = form;
  const { isSubmitted, isDirty } = form.formState;
  const shownRefusal = isDirty ? null : refusal;

  useEffect(() => {
    if (!shownRefusal) {
      return undefined;
    }
    setError('root', { message: `Saved as a draft, but not uploaded. ${shownRefusal.message}` });
    for (const [serverField, message] of Object.entries(shownRefusal.fields)) {
      setError(FORM_FIELDS_BY_SERVER_FIELD[serverField] ?? serverField, { message });
    }
    return () => clearErrors();
  }, [clearErrors, setError, shownRefusal]);

  // The form itself rechecks only the changed field, but a photo settles the title's error too.
  useEffect(() => {
    if (isSubmitted) {
      return subscribe({ formState: { values: true }, callback: () => trigger() });
    }
  }, [isSubmitted, subscribe, trigger]);
}
