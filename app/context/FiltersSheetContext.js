import { createContext, useContext } from 'react';

export const FiltersSheetContext = createContext(null);

/**
 * Returns `{openFilters, saveSearch}`. `openFilters()` edits the filters of the Feed and the Map.
 * `openFilters({filters, title, submitLabel, onSubmit})` edits other filters, such as a saved
 * search's, and closes once `onSubmit(filters)` has resolved.
 */
export function useFiltersSheet() {
  return useContext(FiltersSheetContext);
}
