import { joiResolver } from '@hookform/resolvers/joi';
import { VALIDATION_OPTIONS } from '@scanline-scout/common/schemas/fields.js';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/** `useForm`, validated by `schema` with the same options and messages as the server. */
export function useJoiForm(schema, options) {
  const form = useForm({ resolver: joiResolver(schema, VALIDATION_OPTIONS), ...options });
  const { watch, clearErrors } = form;

  // A field's error clears when it is edited, but `errors.root` would stay until the next submit.
  useEffect(() => {
    const { unsubscribe } = watch((_values, { type }) => type === 'change' && clearErrors('root'));
    return unsubscribe;
  }, [clearErrors, watch]);

  return form;
}
