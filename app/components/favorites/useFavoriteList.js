import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { getPagedQueryOptions, usePagedQuery } from '../../hooks/usePagedQuery.js';
import {
  FAVORITE_IDS_KEY,
  FAVORITE_LIST_OPTIONS,
  OFFLINE_PAGE_COUNT,
  fetchFavorites,
} from '../../service/favorites.js';
import { keepFirstPages } from '../../utils/pages.js';
import { useViewerOrigin } from '../sets/useViewerOrigin.js';

function getListOptions(origin) {
  return { ...FAVORITE_LIST_OPTIONS, fetchPage: (request) => fetchFavorites(origin, request) };
}

export function useFavoriteList() {
  const queryClient = useQueryClient();
  const origin = useViewerOrigin();

  // The cached ids must match the list, which can include changes from another device.
  useEffect(() => {
    queryClient.invalidateQueries({ queryKey: FAVORITE_IDS_KEY });
  }, [queryClient]);

  // The next visit refetches every cached page in sequence, so unmounting drops the later ones.
  useEffect(
    () => () => {
      queryClient.setQueryData(
        FAVORITE_LIST_OPTIONS.queryKey,
        (data) => data && keepFirstPages(data, OFFLINE_PAGE_COUNT),
      );
    },
    [queryClient],
  );

  return usePagedQuery(getListOptions(origin));
}

/** Loads the list in the background, so that it works offline without ever having been opened. */
export function useFavoritesPrefetch() {
  const queryClient = useQueryClient();
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();
  const origin = useViewerOrigin();

  useEffect(() => {
    if (userId && isOnline) {
      queryClient.prefetchInfiniteQuery({
        ...getPagedQueryOptions(getListOptions(origin)),
        pages: OFFLINE_PAGE_COUNT,
      });
    }
  }, [isOnline, origin, queryClient, userId]);
}
