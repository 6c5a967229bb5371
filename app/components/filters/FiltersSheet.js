import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext.js';
import { getClearedFilters } from '../../utils/filters.js';
import Button from '../ui/Button.js';
import FormField from '../ui/FormField.js';
import FormScrollView from '../ui/FormScrollView.js';
import Notice from '../ui/Notice.js';
import BrandsField from './BrandsField.js';
import DistanceFields from './DistanceFields.js';
import DraggableSheet from './DraggableSheet.js';
import OriginFields from './OriginFields.js';
import PriceFields from './PriceFields.js';
import SourceFields from './SourceFields.js';
import TypeField from './TypeField.js';
import { convertFiltersToFormValues } from './filterFormValues.js';
import { useFiltersForm } from './useFiltersForm.js';

/** A form over `filters`. "Save search" is offered when `onSaveSearch` is given. */
const FiltersSheet = ({
  filters,
  title = 'Filters',
  submitLabel = 'Apply',
  hasQueryField = true,
  onSubmit,
  onSaveSearch,
  onClose,
  ...sheetProps
}) => {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { form, createActionHandler } = useFiltersForm(filters);
  const { errors, isSubmitting } = form.formState;

  const handleSubmit = createActionHandler(async (nextFilters) => {
    await onSubmit(nextFilters);
    onClose();
  });

  const handleClear = () => {
    form.reset(convertFiltersToFormValues(getClearedFilters(form.getValues())));
  };

  return (
    <DraggableSheet title={title} onClose={onClose} {...sheetProps}>
      <FormProvider {...form}>
        <FormScrollView style={tw`flex-1`}>
          <View style={tw`gap-4 px-5 py-4`}>
            {hasQueryField && (
              <FormField
                control={form.control}
                name="query"
                label="Search words"
                icon="search"
                placeholder="Any"
                autoCapitalize="none"
                autoCorrect={false}
              />
            )}
            <OriginFields />
            <DistanceFields />
            <TypeField />
            <BrandsField />
            <PriceFields />
            <SourceFields />
          </View>
        </FormScrollView>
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
