import { detectCurrency } from '@scanline-scout/common/currencies.js';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import CurrencyButton from '../ui/CurrencyButton.js';
import FormField from '../ui/FormField.js';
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
const MAX_PRICE_TEXT_LENGTH = 20;

const PriceFields = () => {
  const { tw } = useTheme();
  const { control, setValue, clearErrors } = useFormContext();
  const { field: currencyField } = useController({ name: 'currency' });
  const maxPriceText = useWatch({ name: 'priceMax' });
  const currency = currencyField.value;

  const setPriceText = (name, text) => {
    currencyField.onChange(detectCurrency(text, currency));
    setValue(name, text);
    clearErrors(['priceMin', 'priceMax']);
  };

  const renderField = (name, fieldProps) => (
    <FormField
      control={control}
      name={name}
      placeholder="Any"
      inputMode="decimal"
      maxLength={MAX_PRICE_TEXT_LENGTH}
      onChangeText={(text) => setPriceText(name, text)}
      style={tw`flex-1`}
      {...fieldProps}
    />
  );

  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row gap-3`}>
        {renderField('priceMin', { label: 'Min price', icon: 'pricetag-outline' })}
        {renderField('priceMax', { label: 'Max price' })}
      </View>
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
