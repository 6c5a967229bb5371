import { View } from 'react-native';
import { describePrice, formatShippingCost } from '@scanline-scout/common/setPrice.js';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import FindHeadline from './FindHeadline.js';
import { useViewerOrigin } from './useViewerOrigin.js';

const AMOUNT_COLORS = { asking: 'accent', bid: 'accent', free: 'success', none: 'secondary' };

/**
 * The price and shipping cost of `set`, or the state of a find that has no price. In a list, its
 * height does not depend on the price or on `isEnded`, so that an update moves no card.
 */
const SetPrice = ({ set, isEnded = false, isLarge = false }) => {
  const { tw } = useTheme();
  const { country } = useViewerOrigin();
  const price = describePrice(set, isEnded);
  const shippingCost = formatShippingCost(set, country);
  const noteProps = { variant: isLarge ? 'body' : 'caption', color: 'secondary', numberOfLines: 1 };

  if (!price) {
    return <FindHeadline set={set} variant={isLarge ? 'label' : 'small'} />;
  }
  return (
    <View>
      <View style={tw.style('flex-row items-baseline gap-x-1', isLarge && 'flex-wrap')}>
        <Text
          variant={isLarge ? 'title' : 'subheading'}
          weight={price.kind === 'none' ? 'medium' : 'bold'}
          color={isEnded ? 'secondary' : AMOUNT_COLORS[price.kind]}
          style={tw`max-w-full`}
        >
          {price.amount}{' '}
        </Text>
        {price.note && (
          <Text {...noteProps} style={tw`shrink`}>
            {price.note}
          </Text>
        )}
        {price.previousAmount && !isEnded && (
          <>
            <Text
              aria-label={`Reduced from ${price.previousAmount}`}
              style={tw`shrink line-through`}
              {...noteProps}
            >
              {price.previousAmount}
            </Text>
            <Icon name="trending-down" size={16} color="success" style={tw`self-center`} />
          </>
        )}
      </View>
      {shippingCost && <Text {...noteProps}>{shippingCost}</Text>}
    </View>
  );
};

export default SetPrice;
