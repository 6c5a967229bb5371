import { View } from 'react-native';
import { describePrice, formatShippingCost } from '@scanline-scout/common/setPrice.js';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import FindHeadline from './FindHeadline.js';
import { useViewerOrigin } from './useViewerOrigin.js';

const AMOUNT_COLORS = { asking: 'accent', bid: 'accent', free: 'success', none: 'secondary' };

/** The price and shipping cost of `set`, or the state of a find that has no price. */
const SetPrice = ({ set, isEnded = false, isLarge = false }) => {
  const { tw } = useTheme();
  const { country } = useViewerOrigin();
  const price = describePrice(set, isEnded);
  // A no-break space keeps the plus sign with its amount.
  const shippingCost = formatShippingCost(set, country)?.replace(' ', '\u00a0');
  const noteProps = { variant: isLarge ? 'body' : 'caption', color: 'secondary' };

  if (!price) {
    return <FindHeadline set={set} variant={isLarge ? 'label' : 'small'} />;
  }
  return (
    <View style={tw`flex-row flex-wrap items-baseline gap-x-1.5`}>
      <Text
        variant={isLarge ? 'title' : 'subheading'}
        weight={price.kind === 'none' ? 'medium' : 'bold'}
        color={isEnded ? 'secondary' : AMOUNT_COLORS[price.kind]}
      >
        {price.amount}
        {shippingCost && !isEnded && <Text {...noteProps}> {shippingCost}</Text>}
      </Text>
      {price.note && <Text {...noteProps}>{price.note}</Text>}
      {price.previousAmount && !isEnded && (
        <View style={tw`flex-row items-baseline gap-1.5`}>
          <Text
            aria-label={`Reduced from ${price.previousAmount}`}
            style={tw`line-through`}
            {...noteProps}
          >
            {price.previousAmount}
          </Text>
          <Icon name="trending-down" size={16} color="success" style={tw`self-center`} />
        </View>
      )}
    </View>
  );
};

export default SetPrice;
