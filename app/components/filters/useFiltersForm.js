import { joiResolver } from '@hookform/resolvers/joi';
import { VALIDATION_OPTIONS } from '@scanline-scout/common/schemas/fields.js';
import { filtersSchema } from '@scanline-scout/common/schemas/filters.js';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { normalizeFilters } from '../../utils/filters.js';
import { createSubmitHandler } from '../../utils/forms.js';
import { convertFiltersToFormValues, convertFormValuesToFilters } from './filterFormValues.js';
import { getPlaceQueryOptions } from './usePlace.js';

const validateFilters = joiResolver(filtersSchema, VALIDATION_OPTIONS);

function validateFormValues(values, context, options) {
  return validateFilters(convertFormValuesToFilters(values), context, options);
}

/** `createActionHandler(action)` calls `action(filters)` only with a postal code that exists. */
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

  const createActionHandler = (action) =>
    createSubmitHandler(form, async (filters) => {
      await verifyPostalCode(filters);
      await action(normalizeFilters(filters));
    });

  return { form, createActionHandler };
}
