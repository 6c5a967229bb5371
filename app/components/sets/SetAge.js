import Text from '../ui/Text.js';
import { useListingAge } from './useListingAge.js';

/** The time since `set` was listed, or since its last check when it is unconfirmed. */
const SetAge = ({ set, style }) => {
  const { listedAge, lastCheckedAge } = useListingAge(set);

  return (
    <Text variant="caption" color={lastCheckedAge ? 'warning' : 'secondary'} style={style}>
      {lastCheckedAge ? `Last checked ${lastCheckedAge}` : listedAge}
    </Text>
  );
};

export default SetAge;
