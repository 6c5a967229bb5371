import { getCountryName } from '@scanline-scout/common/countries.js';
import { isUnconfirmed } from '@scanline-scout/common/lifecycle.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { useMarketplace } from '../../hooks/useMarketplace.js';
import { formatLongAge } from '../../utils/dates.js';
import { describeShipping } from '../../utils/setLocation.js';
import SetFact from '../sets/SetFact.js';
import { useViewerOrigin } from '../sets/useViewerOrigin.js';

/** Returns a live listing that ships to `country`, if the listing that `set` shows does not. */
function findOtherShippingListing(set, country) {
  const shippingListings = (set.listings ?? []).filter(
    ({ status, isSuspended, shipsTo }) =>
      status === 'active' && !isSuspended && describeShipping(shipsTo, country).shipsToViewer,
  );
  const includesShownListing = shippingListings.some(
    ({ externalUrl }) => externalUrl === set.externalUrl,
  );
  return includesShownListing ? null : shippingListings[0];
}

/** The facts that only a marketplace listing has: shipping, age and freshness. */
const ListingFacts = ({ set, isEnded }) => {
  const { country } = useViewerOrigin();
  const listedAge = useClockValue((now) => formatLongAge(set.listedAt, now));
  const checkAge = useClockValue((now) => formatLongAge(set.lastSeenAt, now));
  const isOverdue = useClockValue((now) => !isEnded && isUnconfirmed(set, now));
  const { description, shipsToViewer } = describeShipping(set.shipsTo, country);
  const otherListing = findOtherShippingListing(set, country);
  const otherMarketplace = useMarketplace(otherListing?.marketplace);
  const shippingDetail = shipsToViewer
    ? otherListing && `Through its other listing, on ${otherMarketplace.label}`
    : set.shipsTo?.length > 0 && `Doesn't ship to ${getCountryName(country)}`;

  return (
    <>
      <SetFact
        icon={set.shipsTo?.length === 0 ? 'car-outline' : 'cube-outline'}
        tone={shipsToViewer ? 'success' : 'neutral'}
        title={description}
        detail={shippingDetail}
      />
      <SetFact
        icon="pricetag-outline"
        title={`Listed ${listedAge}`}
        detail={!isEnded && !isOverdue && `Checked ${checkAge}`}
      />
      {isOverdue && (
        <SetFact
          isHighlighted
          icon="sync-outline"
          tone="warning"
          title={`Last checked ${checkAge}`}
          detail="Open the listing to make sure it's still available."
        />
      )}
    </>
  );
};

export default ListingFacts;
