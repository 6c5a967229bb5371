import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { describePrice } from '../../utils/setPrice.js';
import { getFindHeadline } from '../../utils/setStatus.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';

const AMOUNT_COLORS = { asking: 'accent', bid: 'accent', free: 'success', none: 'secondary' };

/** The price of a listing, or the status of a community find. */
const SetPrice = ({ set, isEnded = false, isLarge = false }) => {
  const { tw } = useTheme();
  const price = describePrice(set, isEnded);
  const noteVariant = isLarge ? 'body' : 'caption';

  if (!price) {
    const isConfirmed = set.status === 'spotted' && set.lastSighting === 'still_there';
    return (
      <Text
        variant={isLarge ? 'label' : 'small'}
        weight="semibold"
        color={isConfirmed ? 'success' : 'secondary'}
        style={tw`py-[2.5px]`}
      >
        {getFindHeadline(set)}
      </Text>
    );
  }
  return (
    <View style={tw`flex-row flex-wrap items-baseline gap-x-1.5`}>
      <Text
        variant={isLarge ? 'title' : 'subheading'}
        weight={price.kind === 'none' ? 'medium' : 'bold'}
        color={isEnded ? 'secondary' : AMOUNT_COLORS[price.kind]}
      >
        {price.amount}
      </Text>
      {price.note && (
        <Text variant={noteVariant} color="secondary">
          {price.note}
        </Text>
      )}
      {price.previousAmount && !isEnded && (
        <>
          <Text
            aria-label={`Reduced from ${price.previousAmount}`}
            variant={noteVariant}
            color="secondary"
            style={tw`line-through`}
          >
            {price.previousAmount}
          </Text>
          <Icon name="trending-down" size={16} color="success" style={tw`self-center`} />
        </>
      )}
    </View>
  );
};

export default SetPrice;
