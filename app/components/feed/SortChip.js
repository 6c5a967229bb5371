import { DEFAULT_SORT, SORTS, hasOrigin } from '@scanline-scout/common/schemas/filters.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useFiltersSheet } from '../../context/FiltersSheetContext.js';
import { submitFilters, updateFilters } from '../../store/filtersSlice.js';
import ActionSheet from '../ui/ActionSheet.js';
import Chip from '../ui/Chip.js';

const SortChip = ({ filters }) => {
  const dispatch = useDispatch();
  const { openFilters } = useFiltersSheet();
  const [isOpen, setIsOpen] = useState(false);
  const currentSort = filters.sort ?? DEFAULT_SORT;

  const selectSort = (sort) => {
    if (!SORTS[sort].needsOrigin || hasOrigin(filters)) {
      dispatch(updateFilters({ sort }));
      return;
    }
    openFilters({
      filters,
      title: 'Nearest to where?',
      isForFeed: true,
      onSubmit: (nextFilters) => dispatch(submitFilters({ ...nextFilters, sort })),
    });
  };

  const actions = Object.entries(SORTS).map(([sort, { label, icon }]) => ({
    label,
    icon: sort === currentSort ? 'checkmark' : icon,
    onPress: () => selectSort(sort),
  }));

  return (
    <>
      <Chip
        icon="swap-vertical"
        label={SORTS[currentSort].label}
        aria-label={`Sort: ${SORTS[currentSort].label}`}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Sort by"
        actions={actions}
      />
    </>
  );
};

export default SortChip;
