import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { usePagedQuery } from '../hooks/usePagedQuery.js';
import { selectIsSignedIn } from '../store/sessionSlice.js';
import { apiClient } from './apiClient.js';
import { INBOX_KEY, UNREAD_COUNT_KEY, getConversationKey } from './messageCache.js';

async function fetchConversations({ page, signal }) {
  const { data } = await apiClient.get('/conversations', { params: { page }, signal });
  return data;
}

export function useConversations() {
  return usePagedQuery({ queryKey: INBOX_KEY, fetchPage: fetchConversations });
}

async function fetchUnreadCount({ signal }) {
  const { data } = await apiClient.get('/conversations/unread', { signal, isBackground: true });
  return data.unreadCount;
}

export function useUnreadMessageCount() {
  const enabled = useSelector(selectIsSignedIn);
  const { data = 0 } = useQuery({ queryKey: UNREAD_COUNT_KEY, queryFn: fetchUnreadCount, enabled });
  return enabled ? data : 0;
}

export function getConversationQueryOptions(conversationId) {
  return {
    queryKey: getConversationKey(conversationId),
    async queryFn({ signal }) {
      const { data } = await apiClient.get(`/conversations/${conversationId}`, { signal });
      return data;
    },
    // The copy from the Inbox lacks `unsentSpotSet`.
    staleTime: 0,
  };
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
