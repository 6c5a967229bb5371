import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { fetchBrands } from '../../service/brands.js';
import { PERSISTED_QUERY_OPTIONS } from '../../service/queryClient.js';
import { toggleValue } from '../../utils/arrays.js';
import CheckboxChips from '../ui/CheckboxChips.js';
import Chip from '../ui/Chip.js';
import FieldFrame from '../ui/FieldFrame.js';
import SelectionSheet from '../ui/SelectionSheet.js';

const POPULAR_BRANDS = ['Sony', 'JVC', 'Panasonic', 'Toshiba', 'Commodore', 'Ikegami'];

const BrandsField = () => {
  const { field, fieldState } = useController({ name: 'brands' });
  const [isListOpen, setIsListOpen] = useState(false);
  const query = useQuery({
    queryKey: ['brands'],
    queryFn: fetchBrands,
    ...PERSISTED_QUERY_OPTIONS,
  });
  const chipBrands = [...new Set([...POPULAR_BRANDS, ...field.value])];

  const toggleBrand = (brand) => field.onChange(toggleValue(field.value, brand));

  return (
    <FieldFrame label="Brands" icon="ribbon-outline" error={fieldState.error?.message}>
      <CheckboxChips options={chipBrands} values={field.value} onChange={field.onChange}>
        <Chip
          icon="add"
          label="More"
          aria-label="More brands"
          onPress={() => setIsListOpen(true)}
        />
      </CheckboxChips>
      <SelectionSheet
        isVisible={isListOpen}
        onClose={() => setIsListOpen(false)}
        title="Choose brands"
        options={(query.data ?? []).map((brand) => ({ value: brand, label: brand }))}
        selectedValues={field.value}
        onSelect={(option) => toggleBrand(option.value)}
        isMultiple
        isLoading={query.isLoading}
        emptyText={
          query.data ? 'No brands to show.' : "We couldn't load the brands. Check your connection."
        }
      />
    </FieldFrame>
  );
};

export default BrandsField;
