import { formatMoney } from '@scanline-scout/common/money.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useMarketplace } from '../../hooks/useMarketplace.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useEndedLabel } from '../sets/useEndedLabel.js';
import Icon from '../ui/Icon.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

/** One of the listings of a merged set. */
const ListingLink = ({ listing }) => {
  const { tw } = useTheme();
  const openLink = useOpenLink();
  const { label } = useMarketplace(listing.marketplace);
  const endedLabel = useEndedLabel(listing);

  return (
    <Touchable
      role="link"
      disabled={!listing.externalUrl}
      onPress={() => openLink(listing.externalUrl)}
      style={tw`min-h-12 flex-row items-center gap-2 rounded-xl border border-border bg-inset px-3 py-2`}
    >
      <Text weight="medium" style={tw`flex-1`}>
        {label}
      </Text>
      {endedLabel && <Tag label={endedLabel} style={tw`self-center`} />}
      {listing.priceCents > 0 && (
        <Text variant="label" color={endedLabel ? 'secondary' : 'accent'}>
          {formatMoney(listing.priceCents, listing.currency)}
        </Text>
      )}
      {listing.externalUrl && <Icon name="open-outline" size={18} color="secondary" />}
    </Touchable>
  );
};

export default ListingLink;
