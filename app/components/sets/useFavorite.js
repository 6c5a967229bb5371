import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSelector, useStore } from 'react-redux';
import { useErrorToast } from '../../context/ToastContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import {
  FAVORITE_IDS_KEY,
  addFavorite,
  addToFavoritesCache,
  fetchFavoriteIds,
  removeFavorite,
  removeFromFavoritesCache,
} from '../../service/favorites.js';
import { PERSISTED_QUERY_OPTIONS } from '../../service/queryClient.js';
import { getSetQueryOptions } from '../../service/sets.js';
import { selectCurrentUser, selectIsSignedIn } from '../../store/sessionSlice.js';
import { useViewerOrigin } from './useViewerOrigin.js';

// Every FavoriteButton searches the same array, so each version of it is indexed once.
const indexesByIdList = new WeakMap();

function includesId(ids, setId) {
  if (!indexesByIdList.has(ids)) {
    indexesByIdList.set(ids, new Set(ids));
  }
  return indexesByIdList.get(ids).has(setId);
}

/** Selects a boolean, so a change to another set's favorite does not re-render the caller. */
function useIsSavedFavorite(setId) {
  const { data } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: FAVORITE_IDS_KEY,
    queryFn: fetchFavoriteIds,
    enabled: useSelector(selectIsSignedIn),
    // Cards mount continuously during a scroll. Only a cache restored at launch needs a refetch.
    refetchOnMount: (query) => query.state.isInvalidated,
    select: (ids) => includesId(ids, setId),
  });
  return data ?? false;
}

/**
 * Returns `{isFavorite, toggleFavorite}`. `isFavorite` shows a pending change at once. The cache
 * holds only what the server has confirmed, so a failed request needs no rollback.
 */
export function useFavorite(setId) {
  const store = useStore();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const runSignedIn = useSignInGate();
  const origin = useViewerOrigin();
  const isSavedFavorite = useIsSavedFavorite(setId);
  const mutationKey = ['favorite', setId];

  const saveChange = async ({ userId, isFavorite }) => {
    // The account can change while this waits for an earlier change, or for its own response.
    const isSameUser = () => selectCurrentUser(store.getState())?.id === userId;
    if (!isSameUser()) {
      return;
    }
    const addedSet = await (isFavorite ? addFavorite(setId, origin) : removeFavorite(setId));
    if (isSameUser()) {
      await (addedSet
        ? addToFavoritesCache(queryClient, addedSet, setId)
        : removeFromFavoritesCache(queryClient, setId));
    }
  };

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: saveChange,
    // Mutations of one scope run in sequence, so the last of several quick taps wins.
    scope: { id: mutationKey.join(':') },
    onSuccess: (_data, { isFavorite }) => {
      if (isFavorite) {
        // Saves the details for offline use.
        queryClient.prefetchQuery(getSetQueryOptions(setId, origin));
      }
    },
    onError: showErrorToast,
  });
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables.isFavorite,
  });
  const isFavorite = pendingValues.at(-1) ?? isSavedFavorite;

  const toggleFavorite = () =>
    runSignedIn((user) => mutate({ userId: user.id, isFavorite: !isFavorite }));

  return { isFavorite, toggleFavorite };
}
