import { mergeMessages, updateMessage } from '../utils/threadState.js';

export const INBOX_KEY = ['me', 'inbox'];
export const UNREAD_COUNT_KEY = ['me', 'unreadCount'];

const CONVERSATIONS_KEY = ['me', 'conversation'];
const THREADS_KEY = ['me', 'thread'];

export function getConversationKey(conversationId) {
  return [...CONVERSATIONS_KEY, conversationId];
}

export function getThreadKey(conversationId) {
  return [...THREADS_KEY, conversationId];
}

/** Invalidation alone would keep a first fetch that is in flight, whose reply may be outdated. */
async function restartQueries(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function updateThread(queryClient, conversationId, getNextThread) {
  const queryKey = getThreadKey(conversationId);
  if (queryClient.getQueryData(queryKey)) {
    queryClient.setQueryData(queryKey, getNextThread);
  } else {
    restartQueries(queryClient, queryKey);
  }
  restartQueries(queryClient, INBOX_KEY);
}

export function cacheNewMessage(queryClient, message) {
  updateThread(queryClient, message.conversationId, (thread) => mergeMessages(thread, [message]));
  if (message.setId) {
    // The conversation says which exact spot the user can send.
    restartQueries(queryClient, getConversationKey(message.conversationId));
  }
}

/** Reloads what shows a conversation that was deleted. */
export function syncDeletedConversation(queryClient, conversationId) {
  for (const queryKey of [getConversationKey(conversationId), INBOX_KEY, UNREAD_COUNT_KEY]) {
    restartQueries(queryClient, queryKey);
  }
}

export function cacheUpdatedMessage(queryClient, message) {
  updateThread(queryClient, message.conversationId, (thread) => updateMessage(thread, message));
}

export async function cacheUnreadCount(queryClient, unreadCount) {
  await queryClient.cancelQueries({ queryKey: UNREAD_COUNT_KEY });
  queryClient.setQueryData(UNREAD_COUNT_KEY, unreadCount);
}

/** Loads what happened while the socket was disconnected. */
export function syncMissedMessages(queryClient) {
  // New events would otherwise be merged into a closed thread on top of a gap.
  queryClient.removeQueries({ queryKey: THREADS_KEY, type: 'inactive' });
  for (const queryKey of [THREADS_KEY, CONVERSATIONS_KEY, INBOX_KEY, UNREAD_COUNT_KEY]) {
    restartQueries(queryClient, queryKey);
  }
}
