import { mergeMessages, updateMessage } from './threadState.js';

export const INBOX_KEY = ['me', 'inbox'];
export const UNREAD_COUNT_KEY = ['me', 'unreadCount'];
export const BLOCKED_USERS_KEY = ['me', 'blockedUsers'];
export const CONVERSATIONS_KEY = ['me', 'conversation'];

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
  for (const queryKey of [THREADS_KEY, INBOX_KEY, UNREAD_COUNT_KEY]) {
    restartQueries(queryClient, queryKey);
  }
}
