export function getCommentsKey(setId) {
  return ['set', setId, 'comments'];
}

/** Refreshes every set's comments and history: a merged set is also cached under its former id. */
export function invalidateComments(queryClient) {
  return queryClient.invalidateQueries({ queryKey: ['set'] });
}
