import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useThrottledValue } from '../../hooks/useThrottledValue.js';
import { searchModels } from '../../service/models.js';

/** Returns `{searchText, setSearchText, query}`, where `query` follows the text as it is typed. */
export function useModelSearch(initialText = '') {
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState(initialText);
  const searchTerm = useThrottledValue(searchText.trim());

  const query = usePagedQuery({
    queryKey: ['models', 'pages', searchTerm],
    fetchPage: (request) => searchModels({ query: searchTerm, ...request }),
    // Offline, the previous results would stay on screen as if they matched the new text.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });

  return { searchText, setSearchText, query };
}
