import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTheme } from '../../context/ThemeContext.js';
import Field from '../ui/Field.js';
import Icon from '../ui/Icon.js';
import SelectionSheet from '../ui/SelectionSheet.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import { CURRENCIES, describeCurrencyRegion, detectCurrency } from './priceInput.js';

function buildCurrencyOption(currency) {
  return { value: currency, label: currency, description: describeCurrencyRegion(currency) };
}

const PriceField = () => {
  const { tw } = useTheme();
  const { field, fieldState } = useController({ name: 'price' });
  const { field: currencyField } = useController({ name: 'currency' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currencyOptions = useMemo(() => CURRENCIES.map(buildCurrencyOption), []);
  const currency = currencyField.value;

  const handleChangeText = (text) => {
    currencyField.onChange(detectCurrency(text, currency));
    field.onChange(text);
  };

  const currencyButton = (
    <Touchable
      aria-label={`Currency: ${currency}`}
      onPress={() => setIsSheetOpen(true)}
      style={tw`min-h-11 flex-row items-center gap-1 border-l border-border px-3`}
    >
      <Text variant="label" color="accent">
        {currency}
      </Text>
      <Icon name="chevron-down" size={16} color="accent" />
    </Touchable>
  );

  return (
    <>
      <Field
        ref={field.ref}
        label="Price paid"
        icon="pricetag-outline"
        placeholder="Optional"
        hint="Only you see this."
        inputMode="decimal"
        value={field.value}
        onChangeText={handleChangeText}
        error={fieldState.error?.message}
        trailing={currencyButton}
      />
      <SelectionSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Choose a currency"
        options={currencyOptions}
        selectedValues={[currency]}
        onSelect={(option) => currencyField.onChange(option.value)}
      />
    </>
  );
};

export default PriceField;
