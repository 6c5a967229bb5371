import { useController } from 'react-hook-form';
import { useTheme } from '../../context/ThemeContext.js';
import { detectCurrency } from '../../utils/priceInput.js';
import CurrencyButton from '../ui/CurrencyButton.js';
import Field from '../ui/Field.js';

const PriceField = () => {
  const { tw } = useTheme();
  const { field, fieldState } = useController({ name: 'price' });
  const { field: currencyField } = useController({ name: 'currency' });

  const handleChangeText = (text) => {
    currencyField.onChange(detectCurrency(text, currencyField.value));
    field.onChange(text);
  };

  return (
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
      trailing={
        <CurrencyButton
          currency={currencyField.value}
          onChange={currencyField.onChange}
          style={tw`border-l border-border px-3`}
        />
      }
    />
  );
};

export default PriceField;
