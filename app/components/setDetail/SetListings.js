import Card from '../ui/Card.js';
import ListingLink from './ListingLink.js';

/** Links to each listing of a merged set. A single listing is covered by the pinned button. */
const SetListings = ({ set }) => {
  const listings = set.listings ?? [];
  const pinnedLinkCount = set.source === 'marketplace' ? 1 : 0;

  if (listings.length <= pinnedLinkCount) {
    return null;
  }
  return (
    <Card title="Listings of this set">
      {listings.map((listing, index) => (
        <ListingLink key={index} listing={{ country: set.country, ...listing }} />
      ))}
    </Card>
  );
};

export default SetListings;
