import { SECOND_MS } from '@scanline-scout/common/durations.js';
import { useEffect, useState } from 'react';

// With one bar of signal the phone counts as online, and a request takes long to time out.
const SLOW_REQUEST_MS = 2 * SECOND_MS;

/** True while `query` has no data because the server is out of reach, failing or slow. */
export function useIsUnanswered(query) {
  const [isSlow, setIsSlow] = useState(false);
  const hasData = Boolean(query.data) && !query.isPlaceholderData;
  const isWaiting = !hasData && query.isFetching;

  useEffect(() => {
    const timer = isWaiting ? setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting]);

  return !hasData && (isSlow || query.isPaused || query.failureCount + query.errorUpdateCount > 0);
}
