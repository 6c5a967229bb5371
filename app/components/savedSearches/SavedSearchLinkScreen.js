import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { getSavedSearchQueryOptions } from '../../service/savedSearches.js';
import { selectIsSignedIn } from '../../store/sessionSlice.js';
import EmptyState from '../ui/EmptyState.js';
import QueryFallback from '../ui/QueryFallback.js';
import Screen from '../ui/Screen.js';
import { useRunSavedSearch } from './useRunSavedSearch.js';

/** The target of an alert's link. It loads the search and applies its filters to the Feed. */
const SavedSearchLinkScreen = ({ route }) => {
  const { searchId } = route.params;
  const isSignedIn = useSelector(selectIsSignedIn);
  const runSignedIn = useSignInGate();
  const runSearch = useRunSavedSearch();
  const query = useQuery({ ...getSavedSearchQueryOptions(searchId), enabled: isSignedIn });

  useEffect(() => {
    if (query.data) {
      runSearch(query.data);
    }
  }, [query.data, runSearch]);

  return (
    <Screen title="Saved search">
      {isSignedIn ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState
          icon="bookmark-outline"
          title="Sign in to see this search"
          hint="Saved searches belong to your account."
          actionLabel="Sign in"
          onAction={() => runSignedIn()}
        />
      )}
    </Screen>
  );
};

export default SavedSearchLinkScreen;
