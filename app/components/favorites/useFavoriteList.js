import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { getPagedQueryOptions, usePagedQuery } from '../../hooks/usePagedQuery.js';
import {
  FAVORITE_IDS_KEY,
  OFFLINE_PAGE_COUNT,
  getFavoriteListKey,
  getFavoriteListOptions,
} from '../../service/favorites.js';
import { keepFirstPages } from '../../utils/pages.js';
import { useViewerOrigin } from '../sets/useViewerOrigin.js';

export function useFavoriteList(sort) {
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
        getFavoriteListKey(sort),
        (data) => data && keepFirstPages(data, OFFLINE_PAGE_COUNT),
      );
    },
    [queryClient, sort],
  );

  return usePagedQuery(getFavoriteListOptions(origin, sort));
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
        ...getPagedQueryOptions(getFavoriteListOptions(origin)),
        pages: OFFLINE_PAGE_COUNT,
      });
    }
  }, [isOnline, origin, queryClient, userId]);
}
