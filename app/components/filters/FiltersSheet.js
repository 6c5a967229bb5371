import { ANY_RADIUS, hasOrigin } from '@scanline-scout/common/schemas/filters.js';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { selectHome } from '../../store/filtersSlice.js';
import { getClearedFilters } from '../../utils/filters.js';
import Button from '../ui/Button.js';
import Notice from '../ui/Notice.js';
import DraggableSheet from './DraggableSheet.js';
import FilterFields from './FilterFields.js';
import { convertFiltersToFormValues } from './filterFormValues.js';
import { useFiltersForm } from './useFiltersForm.js';

/** Returns form values that pass every set, at `home` or else at the place in `values`. */
function getClearedValues({ country, postalCode, place, lat, lng }, home) {
  if (hasOrigin(home ?? {})) {
    return convertFiltersToFormValues(getClearedFilters(home));
  }
  const values = { ...convertFiltersToFormValues({ country }), postalCode, place, lat, lng };
  return postalCode || place ? { ...values, radiusMi: ANY_RADIUS } : values;
}

/** A form over `filters`. "Save search" is offered when `onSaveSearch` is given. */
const FiltersSheet = ({
  filters,
  title = 'Filters',
  submitLabel = 'Apply',
  isForFeed = false,
  onSubmit,
  onSaveSearch,
  onClose,
  ...sheetProps
}) => {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const home = useSelector(selectHome);
  const { form, createActionHandler } = useFiltersForm(filters);
  const { errors, isSubmitting } = form.formState;
  // Clearing remounts the fields, which resets their own state and the scroll position.
  const [clearCount, setClearCount] = useState(0);

  const handleSubmit = createActionHandler(async (nextFilters) => {
    await onSubmit(nextFilters);
    onClose();
  });

  const handleClear = () => {
    form.reset(getClearedValues(form.getValues(), home));
    setClearCount(clearCount + 1);
  };

  return (
    <DraggableSheet title={title} onClose={onClose} {...sheetProps}>
      <FormProvider {...form}>
        <FilterFields key={clearCount} isForFeed={isForFeed} />
      </FormProvider>
      <View style={[tw`gap-2 border-t border-border px-4 pt-3`, { paddingBottom: bottom + 12 }]}>
        <Notice message={errors.root?.message} />
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Button label="Clear" variant="secondary" onPress={handleClear} style={tw`grow px-3.5`} />
          {onSaveSearch && (
            <Button
              label="Save search"
              variant="soft"
              isDisabled={isSubmitting}
              onPress={createActionHandler(onSaveSearch)}
              style={tw`grow px-3.5`}
            />
          )}
          <Button
            label={submitLabel}
            variant="submit"
            isLoading={isSubmitting}
            onPress={handleSubmit}
            style={tw`grow-6 px-2`}
          />
        </View>
      </View>
    </DraggableSheet>
  );
};

export default FiltersSheet;
