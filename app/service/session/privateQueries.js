const OWN_QUERIES = { queryKey: ['me'] };
// A set's detail includes the viewer's own price paid and exact position.
const SET_DETAIL_QUERIES = { queryKey: ['set'] };

function hasData(query) {
  return query.state.data !== undefined;
}

function hasViewerFields({ state: { data } }) {
  return Boolean(data?.ownFind || data?.collectionItem);
}

/** Removes private data that was saved for offline use. Call it before any screen has mounted. */
export function removePrivateQueries(queryClient) {
  queryClient.removeQueries(OWN_QUERIES);
  queryClient.removeQueries({ ...SET_DETAIL_QUERIES, predicate: hasViewerFields });
}

/** Updates the cache after a session change. Each user id is undefined for a guest. */
export function syncPrivateQueries(queryClient, { previousUserId, userId }) {
  if (userId === previousUserId) {
    queryClient.invalidateQueries(OWN_QUERIES);
    queryClient.invalidateQueries(SET_DETAIL_QUERIES);
  } else if (previousUserId) {
    queryClient.resetQueries(OWN_QUERIES);
    queryClient.resetQueries(SET_DETAIL_QUERIES);
  } else {
    // Private data in a guest's cache is from a response that arrived after a sign-out.
    queryClient.resetQueries({ ...OWN_QUERIES, predicate: hasData });
    queryClient.invalidateQueries(OWN_QUERIES);
    queryClient.invalidateQueries(SET_DETAIL_QUERIES);
  }
}
