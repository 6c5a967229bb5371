import { FILTERS, SORTS } from '@scanline-scout/common/schemas/filters.js';
import { useEffect, useRef } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { hasFactFilter } from '../../utils/filters.js';
import Chip from '../ui/Chip.js';
import FieldFrame from '../ui/FieldFrame.js';
import FormField from '../ui/FormField.js';
import FormScrollView from '../ui/FormScrollView.js';
import SwitchRow from '../ui/SwitchRow.js';
import BrandsField from './BrandsField.js';
import ChoiceField from './ChoiceField.js';
import DistanceFields from './DistanceFields.js';
import ListField from './ListField.js';
import MarketplacesField from './MarketplacesField.js';
import PriceFields from './PriceFields.js';
import SizeFields from './SizeFields.js';
import TypeField from './TypeField.js';

const QueryField = ({ name }) => (
  <FormField
    name={name}
    label="Search words"
    icon="search"
    placeholder="Any"
    autoCapitalize="none"
    autoCorrect={false}
  />
);

const SwitchField = ({ name, label, hint }) => {
  const { field } = useController({ name });
  return (
    <SwitchRow label={label} description={hint} isOn={field.value} onToggle={field.onChange} />
  );
};

/** A model is chosen in the search field or in the Catalog, so the form only removes it. */
const ModelField = () => {
  const { tw } = useTheme();
  const { getValues, setValue } = useFormContext();
  return (
    <FieldFrame label="Model" icon="book-outline">
      <Chip
        label={getValues('modelName') || 'One model'}
        isRemovable
        onPress={() => setValue('modelId', '')}
        style={tw`self-start`}
      />
    </FieldFrame>
  );
};

const FIELDS_BY_KIND = {
  text: QueryField,
  distance: DistanceFields,
  size: SizeFields,
  price: PriceFields,
  model: ModelField,
  switch: SwitchField,
  choice: ChoiceField,
  list: ListField,
  types: TypeField,
  brands: BrandsField,
  marketplaces: MarketplacesField,
};
const SORT_CHOICES = Object.entries(SORTS).map(([value, { label }]) => ({ label, value }));

/** Lists the filters that can have no effect beside the form's other `values`. */
function listIdleFilters(values) {
  return [
    !values.modelId && 'model',
    values.source === 'community' && 'marketplaces',
    !hasFactFilter(values) && 'includeUnknown',
  ];
}

/** A control per filter. The Feed has its own for the search words and the order. */
const FilterFields = ({ isForFeed }) => {
  const { tw } = useTheme();
  const { errors, isSubmitting } = useFormState();
  const hiddenFilters = [...useWatch({ compute: listIdleFilters }), isForFeed && 'query'];
  const scrollViewRef = useRef(null);
  const invalidSectionRef = useRef(null);
  const invalidFilter = Object.keys(FILTERS).find((name) =>
    Object.keys(FILTERS[name].fields).some(
      (parameter) => errors[parameter === 'locality' ? 'place' : parameter],
    ),
  );

  useEffect(() => {
    if (invalidFilter && !isSubmitting) {
      scrollViewRef.current.scrollToChild(invalidSectionRef.current);
    }
  }, [invalidFilter, isSubmitting]);

  const renderFilter = ([name, filter]) => {
    const Field = FIELDS_BY_KIND[filter.kind];
    return (
      <View key={name} ref={name === invalidFilter ? invalidSectionRef : null}>
        <Field name={name} {...filter} />
      </View>
    );
  };

  return (
    <FormScrollView ref={scrollViewRef} style={tw`flex-1`}>
      <View style={tw`gap-4 px-5 py-4`}>
        {Object.entries(FILTERS)
          .filter(([name]) => !hiddenFilters.includes(name))
          .map(renderFilter)}
        {!isForFeed && (
          <ChoiceField
            name="sort"
            label="Sort by"
            icon="swap-vertical"
            choices={SORT_CHOICES}
            isRequired
          />
        )}
      </View>
    </FormScrollView>
  );
};

export default FilterFields;
