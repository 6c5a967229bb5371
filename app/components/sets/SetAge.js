import { isUnconfirmed } from '@scanline-scout/common/lifecycle.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { formatAge } from '../../utils/dates.js';
import { formatLastSighting } from '../../utils/setStatus.js';
import Text from '../ui/Text.js';

function formatSetAge(set, now) {
  if (isUnconfirmed(set, now)) {
    return `Last checked ${formatAge(set.lastSeenAt, now)}`;
  }
  return formatLastSighting(set, now) ?? formatAge(set.listedAt, now);
}

/** The time since `set` was listed or last spotted, or since its last check when that is overdue. */
const SetAge = ({ set, style }) => {
  const age = useClockValue((now) => formatSetAge(set, now));
  const isOverdue = useClockValue((now) => isUnconfirmed(set, now));

  return (
    <Text variant="caption" color={isOverdue ? 'warning' : 'secondary'} style={style}>
      {age}
    </Text>
  );
};

export default SetAge;
