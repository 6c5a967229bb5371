import { useMarketplace } from '../../hooks/useMarketplace.js';
import { getFindBadge } from '../../utils/setStatus.js';
import Tag from '../ui/Tag.js';

/** Names the marketplace of a listing, or the kind of a community find. */
const SourceTag = ({ set, ...tagProps }) => {
  const marketplace = useMarketplace(set.marketplace);
  const { label, tone, icon } = set.source === 'community' ? getFindBadge(set) : marketplace;

  return <Tag label={label} tone={tone} icon={icon} {...tagProps} />;
};

export default SourceTag;
