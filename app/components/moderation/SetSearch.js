import { useState } from 'react';
import { useTheme } from '../../context/ThemeContext.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useThrottledValue } from '../../hooks/useThrottledValue.js';
import { fetchSet, fetchSets } from '../../service/sets.js';
import SetRow from '../sets/SetRow.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import SearchField from '../ui/SearchField.js';

const SET_LINK_PATTERN = /\/(?:s|sets)\/(\d+)/;

/** A shared link also finds a set that has left the Feed. */
async function searchSets(searchText, { page, signal }) {
  const linkedSetId = SET_LINK_PATTERN.exec(searchText)?.[1];
  if (linkedSetId) {
    return { items: [await fetchSet(linkedSetId, undefined, { signal })], nextPage: null };
  }
  return fetchSets({ query: searchText, page }, { signal });
}

const SetSearch = ({ excludedSetId, initialSearchText = '', onSelect }) => {
  const { tw } = useTheme();
  const [inputText, setInputText] = useState(initialSearchText);
  const searchText = useThrottledValue(inputText.trim());
  const query = usePagedQuery({
    queryKey: ['sets', 'search', searchText],
    fetchPage: (request) => searchSets(searchText, request),
  });

  return (
    <>
      <SearchField
        label="Search for the other set"
        placeholder="Search, or paste its link"
        value={inputText}
        onChangeText={setInputText}
        style={tw`mx-4 mb-1`}
      />
      <PagedList
        query={query}
        items={query.items.filter((set) => set.id !== excludedSetId)}
        renderItem={({ item: set }) => <SetRow set={set} onPress={() => onSelect(set)} />}
        empty={
          <EmptyState
            icon="search"
            title="No other set matches"
            hint="Try other words, or paste the link from that set's Share button."
          />
        }
      />
    </>
  );
};

export default SetSearch;
