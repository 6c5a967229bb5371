import { useClockValue } from '../../hooks/useClockValue.js';
import { formatEndTime, formatTimeLeft, isEndingSoon } from '../../utils/auctionTime.js';
import SetFact from '../sets/SetFact.js';

const AuctionCountdown = ({ set }) => {
  const timeLeft = useClockValue((now) => formatTimeLeft(set, now));
  const isUrgent = useClockValue((now) => isEndingSoon(set, now));
  const endTime = formatEndTime(set, set.auctionEndsAt);

  if (set.endsOnDateOnly) {
    return (
      <SetFact
        isHighlighted
        icon="calendar-outline"
        tone="accent"
        title={`Auction ends ${endTime}`}
        detail="See the listing for the closing time."
      />
    );
  }
  return (
    <SetFact
      isHighlighted
      icon={isUrgent ? 'flame' : 'time-outline'}
      tone={isUrgent ? 'danger' : 'accent'}
      title={`Auction ends in ${timeLeft}`}
      detail={endTime}
    />
  );
};

export default AuctionCountdown;
