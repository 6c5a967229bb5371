import { keepPreviousData } from '@tanstack/react-query';
import throttle from 'lodash.throttle';
import { useEffect, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { fetchModels } from '../../service/models.js';

const SEARCH_THROTTLE_MS = 300;

/** Returns `{searchText, setSearchText, query}`, where `query` follows the text as it is typed. */
export function useModelSearch(initialText = '') {
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState(initialText);
  const [searchTerm, setSearchTerm] = useState(initialText.trim());
  const [throttleSearchTerm] = useState(() =>
    throttle(setSearchTerm, SEARCH_THROTTLE_MS, { leading: false }),
  );

  useEffect(() => {
    throttleSearchTerm(searchText.trim());
  }, [searchText, throttleSearchTerm]);
  useEffect(() => () => throttleSearchTerm.cancel(), [throttleSearchTerm]);

  const query = usePagedQuery({
    queryKey: ['models', searchTerm],
    fetchPage: (request) => fetchModels(searchTerm, request),
    // Offline, the previous results would stay on screen as if they matched the new text.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });

  return { searchText, setSearchText, query };
}
