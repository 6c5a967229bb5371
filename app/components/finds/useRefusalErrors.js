import { useEffect } from 'react';

const FORM_FIELDS_BY_SERVER_FIELD = {
  title: 'title',
  modelId: 'title',
  postalCode: 'postalCode',
  place: 'town',
  pricePaidCents: 'price',
  date: 'date',
};

/** Shows the server's `refusal` of a draft on `form`, until the user changes a value. */
export function useRefusalErrors({ setError, clearErrors, watch }, refusal) {
  useEffect(() => {
    if (!refusal) {
      return undefined;
    }
    setError('root', { message: `Saved as a draft, but not uploaded. ${refusal.message}` });
    for (const [serverField, message] of Object.entries(refusal.fields)) {
      if (serverField in FORM_FIELDS_BY_SERVER_FIELD) {
        setError(FORM_FIELDS_BY_SERVER_FIELD[serverField], { message });
      }
    }
    const subscription = watch((_values, { type }) => {
      if (type === 'change') {
        subscription.unsubscribe();
        clearErrors();
      }
    });
    return () => subscription.unsubscribe();
  }, [clearErrors, refusal, setError, watch]);
}
