import { formatMoney } from '@scanline-scout/common/money.js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { getModelPricesOptions } from '../../service/models.js';
import { formatDate } from '../../utils/dates.js';
import Card from '../ui/Card.js';
import RadioChips from '../ui/RadioChips.js';
import Text from '../ui/Text.js';
import { buildPricePlot, listCurrencies } from './plotLayout.js';

// The kinds differ in shape as well as color.
const SALE = { label: 'Sale price', className: 'border-success bg-success' };
const ASKING = { label: 'Asking price', className: 'border-accent' };

/** The last prices of a model's sold and ended sets over time, one currency at a time. */
const PricePlot = ({ modelId }) => {
  const { tw } = useTheme();
  const [chosenCurrency, setChosenCurrency] = useState(null);
  const prices = useQuery(getModelPricesOptions(modelId)).data?.items ?? [];

  if (prices.length === 0) {
    return null;
  }
  const currencies = listCurrencies(prices);
  const currency = currencies.includes(chosenCurrency) ? chosenCurrency : currencies[0];
  const { dots, timeRange, priceRange } = buildPricePlot(prices, currency);
  const getDotStyle = ({ className }) => tw`h-3 w-3 rounded-full border-2 ${className}`;

  const renderDot = ({ setId, isSale, priceCents, at, x, y }) => {
    const kind = isSale ? SALE : ASKING;
    return (
      <View
        key={setId}
        accessible
        role="img"
        aria-label={`${kind.label} ${formatMoney(priceCents, currency)}, ${formatDate(at)}`}
        style={[
          getDotStyle(kind),
          tw`absolute -mb-1.5 -ml-1.5`,
          { left: `${x * 100}%`, bottom: `${y * 100}%` },
        ]}
      />
    );
  };

  const renderAxis = (texts, className) => {
    const labels = [...new Set(texts)];
    return (
      <View style={tw.style(className, labels.length > 1 ? 'justify-between' : 'justify-center')}>
        {labels.map((label) => (
          <Text key={label} variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        ))}
      </View>
    );
  };

  return (
    <Card testID="price-plot">
      {currencies.length > 1 && (
        <RadioChips
          label="Currency"
          options={currencies}
          value={currency}
          onChange={setChosenCurrency}
        />
      )}
      <View style={tw`flex-row gap-2`}>
        {renderAxis(
          [priceRange.max, priceRange.min].map((cents) => formatMoney(cents, currency)),
          'h-32 items-end py-1',
        )}
        <View style={tw`flex-1 gap-1`}>
          <View style={tw`h-32 rounded-lg bg-inset p-3`}>
            <View style={tw`flex-1`}>{dots.map(renderDot)}</View>
          </View>
          {renderAxis([timeRange.min, timeRange.max].map(formatDate), 'flex-row')}
        </View>
      </View>
      <View style={tw`flex-row flex-wrap justify-center gap-x-4`}>
        {[SALE, ASKING].map((kind) => (
          <View key={kind.label} style={tw`flex-row items-center gap-1.5`}>
            <View style={getDotStyle(kind)} />
            <Text variant="caption" color="secondary">
              {kind.label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
};

export default PricePlot;
