import { useClockValue } from '../../hooks/useClockValue.js';
import { formatTimeLeft, isEndingSoon } from '../../utils/auctionTime.js';
import Tag from '../ui/Tag.js';

const CountdownTag = ({ set, tone = 'neutral' }) => {
  const timeLeft = useClockValue((now) => formatTimeLeft(set, now));
  const isUrgent = useClockValue((now) => isEndingSoon(set, now));
  const icon = isUrgent ? 'flame' : 'time-outline';

  return (
    <Tag
      label={timeLeft}
      icon={set.endsOnDateOnly ? null : icon}
      tone={isUrgent ? 'danger' : tone}
      isSolid={isUrgent}
    />
  );
};

export default CountdownTag;
