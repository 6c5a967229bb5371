import { useClockValue } from '../../hooks/useClockValue.js';
import { formatAge } from '../../utils/dates.js';
import Text from './Text.js';

/** A caption with the time since `time`, such as "3h ago", that stays current. */
const Age = ({ time, ...textProps }) => {
  const age = useClockValue((now) => formatAge(time, now));

  return (
    <Text variant="caption" color="secondary" {...textProps}>
      {age}
    </Text>
  );
};

export default Age;
