export { FiltersSheetContext, useFiltersSheet } from '../../context/FiltersSheetContext.js';
