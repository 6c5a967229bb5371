import { useClockValue } from '../../hooks/useClockValue.js';
import { formatLastSighting, getFindHeadline, isStaleFind } from '../../utils/setStatus.js';
import SetFact from '../sets/SetFact.js';

/** When a spotted find was last seen. */
const SightingFact = ({ set }) => {
  const lastSighting = useClockValue((now) => formatLastSighting(set, now));
  const headline = useClockValue((now) => getFindHeadline(set, now));
  const isStale = useClockValue((now) => isStaleFind(set, now));

  return (
    <SetFact
      isHighlighted
      icon="eye-outline"
      tone={isStale ? 'warning' : 'success'}
      title={lastSighting}
      // Without a price, the headline already leads the summary.
      detail={set.priceCents === null ? null : headline}
    />
  );
};

export default SightingFact;
