import { detectCurrency } from '@scanline-scout/common/currencies.js';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import CurrencyButton from '../ui/CurrencyButton.js';
import RangeFields from './RangeFields.js';
import StepSlider from './StepSlider.js';
import { parsePriceUnits } from './filterFormValues.js';

const PRICE_STEPS = [
  0,
  25,
  50,
  75,
  100,
  150,
  200,
  300,
  400,
  500,
  750,
  1000,
  1500,
  2000,
  3000,
  5000,
  Infinity,
];

const PriceFields = () => {
  const { tw } = useTheme();
  const { setValue, clearErrors } = useFormContext();
  const { field: currencyField } = useController({ name: 'currency' });
  const maxPriceText = useWatch({ name: 'priceMax' });
  const currency = currencyField.value;

  const setPriceText = (name, text) => {
    currencyField.onChange(detectCurrency(text, currency));
    setValue(name, text);
    clearErrors(['priceMin', 'priceMax']);
  };

  return (
    <View style={tw`gap-1`}>
      <RangeFields
        name="price"
        icon="pricetag-outline"
        placeholder="Any"
        onChangeText={setPriceText}
      />
      <View style={tw`flex-row items-center gap-4`}>
        <View style={tw`flex-1`}>
          <StepSlider
            label="Price limit"
            steps={PRICE_STEPS}
            value={parsePriceUnits(maxPriceText, currency) ?? Infinity}
            valueText={maxPriceText || 'Any price'}
            onChange={(price) => setPriceText('priceMax', price === Infinity ? '' : String(price))}
          />
        </View>
        <CurrencyButton currency={currency} onChange={currencyField.onChange} />
      </View>
    </View>
  );
};

export default PriceFields;
