import { joiResolver } from '@hookform/resolvers/joi';
import { roundCoordinates } from '@scanline-scout/common/distance.js';
import { VALIDATION_OPTIONS } from '@scanline-scout/common/schemas/fields.js';
import { filtersSchema } from '@scanline-scout/common/schemas/filters.js';
import { useQueryClient } from '@tanstack/react-query';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { fetchTown, getPostalCodeQueryOptions } from '../../service/places.js';
import { isSameOrigin, normalizeFilters } from '../../utils/filters.js';
import { createSubmitHandler } from '../../utils/forms.js';
import { convertFiltersToFormValues, convertFormValuesToFilters } from './filterFormValues.js';

const validateFilters = joiResolver(filtersSchema, VALIDATION_OPTIONS);

function validateFormValues(values, context, options) {
  return validateFilters(convertFormValuesToFilters(values), context, options);
}

/** `createActionHandler(action)` calls `action(filters)` only with a place that exists. */
export function useFiltersForm(initialFilters) {
  const queryClient = useQueryClient();
  const form = useJoiForm(filtersSchema, {
    defaultValues: convertFiltersToFormValues(initialFilters),
    resolver: validateFormValues,
  });

  const resolveOrigin = async (filters) => {
    const { country, postalCode, locality, lat } = filters;
    if (locality && lat === undefined) {
      const town = await fetchTown({ place: locality, country });
      return { ...filters, ...roundCoordinates(town), locality: town.locality };
    }
    if (postalCode && !isSameOrigin(filters, initialFilters)) {
      // Offline, this must fail visibly instead of pausing.
      const options = getPostalCodeQueryOptions(filters);
      await queryClient.fetchQuery({ ...options, networkMode: 'always', retry: false });
    }
    return filters;
  };

  const createActionHandler = (action) =>
    createSubmitHandler(form, async (filters) => {
      await action(normalizeFilters(await resolveOrigin(filters)));
    });

  return { form, createActionHandler };
}
