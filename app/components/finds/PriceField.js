import { detectCurrency } from '@scanline-scout/common/currencies.js';
import { useController } from 'react-hook-form';
import { useTheme } from '../../context/ThemeContext.js';
import CurrencyButton from '../ui/CurrencyButton.js';
import Field from '../ui/Field.js';

/** Binds the form values `name`, the typed amount, and `currencyName`. */
const PriceField = ({ name, currencyName, ...fieldProps }) => {
  const { tw } = useTheme();
  const { field, fieldState } = useController({ name });
  const { field: currencyField } = useController({ name: currencyName });

  const handleChangeText = (text) => {
    currencyField.onChange(detectCurrency(text, currencyField.value));
    field.onChange(text);
  };

  return (
    <Field
      ref={field.ref}
      icon="pricetag-outline"
      placeholder="Optional"
      autoCorrect={false}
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
      {...fieldProps}
    />
  );
};

export default PriceField;
