import { apiClient } from './apiClient.js';

export function getCommentsKey(setId) {
  return ['set', setId, 'comments'];
}

export async function fetchComments(setId, { page, signal }) {
  const { data } = await apiClient.get(`/sets/${setId}/comments`, { params: { page }, signal });
  return data;
}

export async function deleteComment(commentId) {
  await apiClient.delete(`/comments/${commentId}`);
}

/** Leaves exactly one comment for `comment.clientId`, however many earlier attempts arrived. */
export async function postComment(setId, comment) {
  const sendComment = () => apiClient.post(`/sets/${setId}/comments`, comment);
  const { data: storedComment } = await sendComment();
  // An attempt whose reply was lost had arrived, and the author has changed the text since.
  if (storedComment.body !== comment.body) {
    await deleteComment(storedComment.id);
    await sendComment();
  }
}

/** Refreshes every set's comments and history: a merged set is also cached under its former id. */
export function invalidateComments(queryClient) {
  return queryClient.invalidateQueries({ queryKey: ['set'] });
}
