import { apiClient } from './apiClient.js';

export async function fetchConversations({ page, signal }) {
  const { data } = await apiClient.get('/conversations', { params: { page }, signal });
  return data;
}

export async function fetchUnreadCount({ signal }) {
  const { data } = await apiClient.get('/conversations/unread', { signal, isBackground: true });
  return data.unreadCount;
}

export async function fetchConversation(conversationId, { signal }) {
  const { data } = await apiClient.get(`/conversations/${conversationId}`, { signal });
  return data;
}

/** Returns the conversation with `userId`, which the server creates if necessary. */
export async function openConversation(userId) {
  const { data } = await apiClient.post('/conversations', { userId });
  return data;
}

export async function fetchMessages(conversationId, { page, signal }) {
  const path = `/conversations/${conversationId}/messages`;
  const { data } = await apiClient.get(path, { params: { page }, signal });
  return data;
}

export async function postReadReceipt({ conversationId, lastMessageId }) {
  const path = `/conversations/${conversationId}/read`;
  await apiClient.post(path, { lastMessageId }, { isBackground: true });
}

export async function fetchBlockedUsers({ page, signal }) {
  const { data } = await apiClient.get('/blocks', { params: { page }, signal });
  return data;
}

export async function putBlock(userId) {
  await apiClient.put(`/blocks/${userId}`, {});
}

export async function deleteBlock(userId) {
  await apiClient.delete(`/blocks/${userId}`);
}
