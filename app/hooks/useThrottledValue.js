import throttle from 'lodash.throttle';
import { useEffect, useState } from 'react';

const THROTTLE_INTERVAL_MS = 300;

/** Follows `value`, such as search text, but changes at most once per interval. */
export function useThrottledValue(value) {
  const [throttledValue, setThrottledValue] = useState(value);
  const [updateValue] = useState(() => throttle(setThrottledValue, THROTTLE_INTERVAL_MS));

  useEffect(() => {
    updateValue(value);
  }, [updateValue, value]);

  useEffect(() => updateValue.cancel, [updateValue]);

  return throttledValue;
}
