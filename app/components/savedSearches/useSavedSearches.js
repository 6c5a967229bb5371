import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { invalidateSets } from '../../service/queryClient.js';
import { fetchSavedSearches, markMatchesSeen } from '../../service/savedSearches.js';
import { applyFilters } from '../../store/filtersSlice.js';

const SAVED_SEARCHES_KEY = ['me', 'savedSearches'];

export function useSavedSearches() {
  // The match counts change on the server, so each visit fetches them again.
  return usePagedQuery({
    queryKey: SAVED_SEARCHES_KEY,
    fetchPage: fetchSavedSearches,
    staleTime: 0,
  });
}

/** A mutation that stays pending until the list shows its result. */
export function useSavedSearchMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_KEY }),
    ...options,
  });
}

/** Returns a function that shows a saved search's results in the Feed. */
export function useRunSearch() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate: markSeen } = useSavedSearchMutation(markMatchesSeen);

  return useCallback(
    (search) => {
      markSeen(search.id);
      dispatch(applyFilters(search.filters));
      // The Feed may already hold these filters' results from before the new matches.
      invalidateSets(queryClient);
      navigation.popTo('Tabs', { screen: 'Feed' });
    },
    [dispatch, markSeen, navigation, queryClient],
  );
}
