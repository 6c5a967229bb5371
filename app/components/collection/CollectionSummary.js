import { formatMoney } from '@scanline-scout/common/money.js';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Card from '../ui/Card.js';
import IconTile from '../ui/IconTile.js';
import Text from '../ui/Text.js';

const CollectionSummary = ({ count, totals }) => {
  const { tw } = useTheme();
  const totalPaid = totals.map(({ totalCents, currency }) => formatMoney(totalCents, currency));

  return (
    <Card testID="collection-summary" style={tw`flex-row items-center gap-4 py-3`}>
      <IconTile icon="albums" tone="purple" size={44} />
      <View accessible>
        <Text variant="heading">{count.toLocaleString('en-US')}</Text>
        <Text variant="caption" color="secondary">
          {count === 1 ? 'Set' : 'Sets'}
        </Text>
      </View>
      <View accessible style={tw`flex-1 border-l border-border pl-4`}>
        <Text variant="heading" color={totals.length > 0 ? 'accent' : 'secondary'}>
          {totalPaid.join(' + ') || 'No prices yet'}
        </Text>
        <Text variant="caption" color="secondary">
          Total paid, seen only by you
        </Text>
      </View>
    </Card>
  );
};

export default CollectionSummary;
