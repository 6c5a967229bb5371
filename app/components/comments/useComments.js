import { useEffect } from 'react';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { fetchComments, getCommentsKey } from '../../service/comments.js';

/** The paged comments of `set`. They reload whenever its polled History names different ones. */
export function useComments(set) {
  const query = usePagedQuery({
    queryKey: getCommentsKey(set.id),
    fetchPage: (request) => fetchComments(set.id, request),
    staleTime: 0,
  });
  const { refetch } = query;
  const historyIds = set.events
    ?.filter(({ kind }) => kind === 'comment')
    .map(({ data }) => data.commentId);
  // A History with further pages names only the newest comments.
  const comparedCount = set.eventsNextPage ? historyIds.length : Infinity;
  const loadedIds = query.items.slice(0, comparedCount).map(({ id }) => id);
  const isOutdated = query.data && historyIds && String(historyIds) !== String(loadedIds);
  const mismatchKey = isOutdated ? `${historyIds}/${loadedIds}` : null;

  useEffect(() => {
    if (mismatchKey) {
      refetch({ cancelRefetch: false });
    }
  }, [mismatchKey, refetch]);

  return query;
}
