import { joiResolver } from '@hookform/resolvers/joi';
import { VALIDATION_OPTIONS } from '@scanline-scout/common/schemas/fields.js';
import { useForm } from 'react-hook-form';

/** `useForm`, validated by `schema` with the same options and messages as the server. */
export function useJoiForm(schema, options) {
  return useForm({ resolver: joiResolver(schema, VALIDATION_OPTIONS), ...options });
}
