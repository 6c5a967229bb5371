import { joiResolver } from '@hookform/resolvers/joi';
import { VALIDATION_OPTIONS } from '@scanline-scout/common/schemas/fields.js';
import { filtersSchema } from '@scanline-scout/common/schemas/filters.js';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { applyServerError } from '../../hooks/useJoiForm.js';
import { normalizeFilters } from '../../utils/filters.js';
import { convertFiltersToFormValues, convertFormValuesToFilters } from './filterFormValues.js';
import { getPlaceQueryOptions } from './usePlace.js';

const validateFilters = joiResolver(filtersSchema, VALIDATION_OPTIONS);

function validateFormValues(values, context, options) {
  return validateFilters(convertFormValuesToFilters(values), context, options);
}

/** `createSubmitHandler(action)` calls `action(filters)` only with a postal code that exists. */
export function useFiltersForm(initialFilters) {
  const queryClient = useQueryClient();
  const form = useForm({
    defaultValues: convertFiltersToFormValues(initialFilters),
    resolver: validateFormValues,
  });

  const verifyPostalCode = async (filters) => {
    const isUnchanged =
      filters.postalCode === initialFilters.postalCode &&
      filters.country === initialFilters.country;
    if (filters.postalCode && !isUnchanged) {
      // Offline, this must fail visibly instead of pausing.
      const options = { ...getPlaceQueryOptions(filters), networkMode: 'always', retry: false };
      await queryClient.fetchQuery(options);
    }
  };

  const createSubmitHandler = (action) =>
    form.handleSubmit(async (filters) => {
      try {
        await verifyPostalCode(filters);
        await action(normalizeFilters(filters));
      } catch (error) {
        applyServerError(form, error);
      }
    });

  return { form, createSubmitHandler };
}
