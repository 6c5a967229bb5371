import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useThrottledValue } from '../../hooks/useThrottledValue.js';
import { getCollectionQueryOptions } from '../../service/collection.js';
import { useCollectionDrafts } from '../finds/useCollectionDrafts.js';

const SEARCHED_FIELDS = [
  'title',
  'brand',
  'modelNumber',
  'serialNumber',
  'itemCondition',
  'repairNotes',
];

function filterItems(items, searchTerm) {
  const words = searchTerm.split(/\s+/).map(getNameKey).filter(Boolean);
  return items.filter((item) =>
    words.every((word) =>
      SEARCHED_FIELDS.some((field) => getNameKey(item[field] ?? '').includes(word)),
    ),
  );
}

/** Returns the `drafts` and `sets` that match. Without the server's reply, it searches loaded pages. */
export function useCollectionSearch() {
  const isOnline = useIsOnline();
  const drafts = useCollectionDrafts();
  const [searchText, setSearchText] = useState('');
  const searchTerm = useThrottledValue(searchText.trim());
  const query = usePagedQuery({
    ...getCollectionQueryOptions(isOnline ? searchTerm : ''),
    placeholderData: keepPreviousData,
  });

  return {
    searchText,
    setSearchText,
    isSearching: searchTerm !== '',
    isPartial: !isOnline && query.hasNextPage,
    query,
    drafts: filterItems(drafts, searchTerm),
    sets: isOnline && !query.isPlaceholderData ? query.items : filterItems(query.items, searchTerm),
  };
}
