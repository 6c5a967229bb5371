import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { invalidateNotifications } from '../../service/notifications.js';
import { invalidateSets } from '../../service/queryClient.js';
import { markMatchesSeen } from '../../service/savedSearches.js';
import { applyFilters } from '../../store/filtersSlice.js';

/** Returns a function that shows a saved search's results in the Feed. */
export function useRunSavedSearch() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate: markSeen } = useMutation({
    mutationFn: markMatchesSeen,
    onSuccess: () => invalidateNotifications(queryClient),
  });

  return useCallback(
    (search) => {
      markSeen(search.id);
      dispatch(applyFilters(search.filters));
      // The Feed may already hold these filters' results from before the new matches.
      invalidateSets(queryClient);
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Feed' }));
    },
    [dispatch, markSeen, navigation, queryClient],
  );
}
