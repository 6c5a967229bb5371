import { getCountryName } from '@scanline-scout/common/countries.js';
import { describeShipping } from '../../utils/setLocation.js';
import SetFact from '../sets/SetFact.js';
import { useListingAge } from '../sets/useListingAge.js';
import { useViewerOrigin } from '../sets/useViewerOrigin.js';

/** The facts that only a marketplace listing has: shipping, age and freshness. */
const ListingFacts = ({ set }) => {
  const { country } = useViewerOrigin();
  const { listedAge, lastCheckedAge } = useListingAge(set);
  const { description, shipsToViewer } = describeShipping(set.shipsTo, country);
  const shipsElsewhereOnly = set.shipsTo?.length > 0 && !shipsToViewer;

  return (
    <>
      <SetFact
        icon={set.shipsTo?.length === 0 ? 'car-outline' : 'cube-outline'}
        tone={shipsToViewer ? 'success' : 'neutral'}
        title={description}
        detail={shipsElsewhereOnly ? `Doesn't ship to ${getCountryName(country)}` : null}
      />
      <SetFact icon="pricetag-outline" title={`Listed ${listedAge}`} />
      {lastCheckedAge && (
        <SetFact
          isHighlighted
          icon="sync-outline"
          tone="warning"
          title={`Last checked ${lastCheckedAge}`}
          detail="Open the listing to make sure it's still available."
        />
      )}
    </>
  );
};

export default ListingFacts;
