import { SET_TYPES } from '@scanline-scout/common/enums.js';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { SET_TYPE_DETAILS } from '../../constants/setTypes.js';
import { useTheme } from '../../context/ThemeContext.js';
import Chip from '../ui/Chip.js';
import SelectionSheet from '../ui/SelectionSheet.js';
import { useSavedCatalog } from './useSavedCatalog.js';

/** One scrolling row for `filters`, which is `{brand, type, isConfirmed}`. */
const CatalogFilters = ({ filters, onChange }) => {
  const { tw } = useTheme();
  const { manifest } = useSavedCatalog();
  const [isPickingBrand, setIsPickingBrand] = useState(false);
  const brandOptions = (manifest?.brands ?? [])
    .filter(({ types }) => (filters.type ? types.includes(filters.type) : types.length > 0))
    .map(({ name }) => ({ value: name, label: name }));

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-2 px-4`}
      >
        {filters.isConfirmed === false && (
          <Chip isRemovable label="To fill in" onPress={() => onChange({ isConfirmed: null })} />
        )}
        {filters.brand ? (
          <Chip isRemovable label={filters.brand} onPress={() => onChange({ brand: null })} />
        ) : (
          <Chip label="Brand" icon="chevron-down" onPress={() => setIsPickingBrand(true)} />
        )}
        {SET_TYPES.map((type) => (
          <Chip
            key={type}
            label={SET_TYPE_DETAILS[type].shortLabel}
            isSelected={type === filters.type}
            onPress={() => onChange({ type: type === filters.type ? null : type })}
          />
        ))}
      </ScrollView>
      <SelectionSheet
        title="Brand"
        isVisible={isPickingBrand}
        onClose={() => setIsPickingBrand(false)}
        options={brandOptions}
        selectedValues={[]}
        onSelect={({ value }) => onChange({ brand: value })}
        emptyText={manifest ? 'No brand matches that.' : 'The brands have not loaded yet.'}
      />
    </>
  );
};

export default CatalogFilters;
