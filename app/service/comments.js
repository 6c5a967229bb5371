import { apiClient } from './apiClient.js';

export async function fetchComments(setId, { page, signal }) {
  const { data } = await apiClient.get(`/sets/${setId}/comments`, { params: { page }, signal });
  return data;
}

export async function postComment(setId, comment) {
  const { data } = await apiClient.post(`/sets/${setId}/comments`, comment);
  return data;
}

export async function deleteComment(commentId) {
  await apiClient.delete(`/comments/${commentId}`);
}
