import { CURRENCIES } from '@scanline-scout/common/currencies.js';
import { useMemo, useState } from 'react';
import { useTheme } from '../../context/ThemeContext.js';
import { describeCurrencyRegion } from '../../utils/priceInput.js';
import Icon from './Icon.js';
import SelectionSheet from './SelectionSheet.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

function buildCurrencyOption(currency) {
  return { value: currency, label: currency, description: describeCurrencyRegion(currency) };
}

const CurrencyButton = ({ currency, onChange, style }) => {
  const { tw } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useMemo(() => CURRENCIES.map(buildCurrencyOption), []);

  return (
    <>
      <Touchable
        aria-label={`Currency: ${currency}`}
        onPress={() => setIsSheetOpen(true)}
        style={[tw`min-h-11 flex-row items-center gap-1`, style]}
      >
        <Text variant="label" color="accent">
          {currency}
        </Text>
        <Icon name="chevron-down" size={16} color="accent" />
      </Touchable>
      <SelectionSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Choose a currency"
        options={options}
        selectedValues={[currency]}
        onSelect={(option) => onChange(option.value)}
      />
    </>
  );
};

export default CurrencyButton;
