import { useClockValue } from '../../hooks/useClockValue.js';
import { formatAge } from '../../utils/dates.js';
import Text from '../ui/Text.js';

/** States how long ago the least recently checked live listing among `sets` was checked. */
const LastCheckNote = ({ sets, style }) => {
  const [oldestCheckTime] = sets
    .filter((set) => set.status === 'active' && !set.isSuspended && !set.isRemoved)
    .map((set) => set.lastSeenAt)
    .sort();
  const age = useClockValue((now) => oldestCheckTime && formatAge(oldestCheckTime, now));

  if (!age) {
    return null;
  }
  return (
    <Text variant="small" color="secondary" style={style}>
      Oldest check of a listing: {age}.
    </Text>
  );
};

export default LastCheckNote;
