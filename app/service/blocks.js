import { apiClient } from './apiClient.js';

async function fetchBlockedUsers({ page, signal }) {
  const { data } = await apiClient.get('/blocks', { params: { page }, signal });
  return data;
}

async function fetchBlockedUserIds({ signal }) {
  const { data } = await apiClient.get('/blocks/ids', { signal, isBackground: true });
  return data.userIds;
}

export const BLOCKED_USERS_QUERY = {
  queryKey: ['me', 'blockedUsers'],
  fetchPage: fetchBlockedUsers,
};

export const BLOCKED_USER_IDS_QUERY = {
  queryKey: ['me', 'blockedUserIds'],
  queryFn: fetchBlockedUserIds,
};

export async function saveBlock(queryClient, { userId, isBlocked }) {
  const path = `/blocks/${userId}`;
  await (isBlocked ? apiClient.put(path, {}) : apiClient.delete(path));
  // A block changes almost every list: sets, pins, comments, history, conversations and activity.
  await queryClient.invalidateQueries();
}
