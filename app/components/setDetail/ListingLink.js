import { formatMoney } from '@scanline-scout/common/money.js';
import { View } from 'react-native';
import { formatShippingCost } from '@scanline-scout/common/setPrice.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useMarketplace } from '../../hooks/useMarketplace.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { describeShipping } from '../../utils/setLocation.js';
import { useEndedLabel } from '../sets/useEndedLabel.js';
import { useViewerOrigin } from '../sets/useViewerOrigin.js';
import Icon from '../ui/Icon.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

/** One of the listings of a merged or relisted set. */
const ListingLink = ({ listing }) => {
  const { tw } = useTheme();
  const openLink = useOpenLink();
  const { country } = useViewerOrigin();
  const { label } = useMarketplace(listing.marketplace);
  const endedLabel = useEndedLabel(listing);
  const shipping = describeShipping(listing.shipsTo, country);
  const shippingCost = formatShippingCost(listing, country);

  return (
    <Touchable
      role="link"
      disabled={!listing.externalUrl}
      onPress={() => openLink(listing.externalUrl)}
      style={tw`min-h-12 flex-row items-center gap-2 rounded-xl border border-border bg-inset px-3 py-2`}
    >
      <View style={tw`flex-1`}>
        <Text weight="medium">{label}</Text>
        {!endedLabel && (
          <Text variant="small" color={shipping.shipsToViewer ? 'success' : 'secondary'}>
            {shipping.description}
          </Text>
        )}
      </View>
      {endedLabel && <Tag label={endedLabel} style={tw`self-center`} />}
      <View style={tw`max-w-1/2 items-end`}>
        {listing.priceCents > 0 && (
          <Text variant="label" color={endedLabel ? 'secondary' : 'accent'}>
            {formatMoney(listing.priceCents, listing.currency)}
          </Text>
        )}
        {shippingCost && !endedLabel && (
          <Text variant="caption" color="secondary">
            {shippingCost}
          </Text>
        )}
      </View>
      {listing.externalUrl && <Icon name="open-outline" size={18} color="secondary" />}
    </Touchable>
  );
};

export default ListingLink;
