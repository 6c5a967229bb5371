import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useThrottledValue } from '../../hooks/useThrottledValue.js';

const MIN_QUERY_LENGTH = 2;

/** Returns the items that `search(text)` finds. Suggestions are optional, so a failure gives none. */
export function useSuggestions({ queryKey, text, search }) {
  const query = useThrottledValue(text.trim());
  const isEnabled = Math.min(query.length, text.length) >= MIN_QUERY_LENGTH;
  const { data, isPaused } = useQuery({
    queryKey: [...queryKey, query],
    queryFn: ({ signal }) => search(query, { signal }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  return isEnabled && data && !isPaused ? data.items : [];
}
