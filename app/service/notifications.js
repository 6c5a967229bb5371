import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { usePagedQuery } from '../hooks/usePagedQuery.js';
import { selectIsSignedIn } from '../store/sessionSlice.js';
import { apiClient } from './apiClient.js';
import { POLL_INTERVAL_MS } from './queryClient.js';
import { invalidateSavedSearches } from './savedSearches.js';

const NOTIFICATIONS_KEY = ['me', 'notifications'];
const ACTIVITY_KEY = [...NOTIFICATIONS_KEY, 'activity'];
const UNREAD_COUNT_KEY = [...NOTIFICATIONS_KEY, 'unreadCount'];
const SETTINGS_KEY = ['me', 'notificationSettings'];
const MAX_RECEIPT_RETRY_COUNT = 2;

async function fetchActivity({ page, signal }) {
  const { data } = await apiClient.get('/notifications', { params: { page }, signal });
  return data;
}

async function fetchUnreadCount({ signal }) {
  const { data } = await apiClient.get('/notifications/unread', { signal, isBackground: true });
  return data.unreadCount;
}

async function fetchSettings({ signal }) {
  const { data } = await apiClient.get('/notifications/settings', { signal, isBackground: true });
  return data;
}

export const NOTIFICATION_SETTINGS_QUERY = { queryKey: SETTINGS_KEY, queryFn: fetchSettings };

/** Refreshes Activity, its unread count and the saved searches' new matches. */
export function invalidateNotifications(queryClient) {
  queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
  invalidateSavedSearches(queryClient);
}

export function useActivity({ enabled }) {
  return usePagedQuery({
    queryKey: ACTIVITY_KEY,
    fetchPage: fetchActivity,
    enabled,
    staleTime: 0,
    // The rows state prices and the time left.
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useUnreadActivityCount() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const { data: unreadCount = 0 } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: fetchUnreadCount,
    enabled: isSignedIn,
  });
  return isSignedIn ? unreadCount : 0;
}

/** Returns `markRead({lastNotificationId} | {setId})`. The rows on screen keep their highlight. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (receipt) => apiClient.post('/notifications/read', receipt, { isBackground: true }),
    retry: MAX_RECEIPT_RETRY_COUNT,
    onSuccess({ data }, { setId }) {
      queryClient.setQueriesData({ queryKey: UNREAD_COUNT_KEY, type: 'active' }, data.unreadCount);
      if (setId) {
        invalidateSavedSearches(queryClient);
      }
    },
  }).mutate;
}

/** Tells the server that the user has opened `setId`, which is then neither new nor pushed. */
export function useMarkSetOpened(setId) {
  const isSignedIn = useSelector(selectIsSignedIn);
  const markRead = useMarkRead();

  useEffect(() => {
    if (isSignedIn) {
      markRead({ setId });
    }
  }, [isSignedIn, markRead, setId]);
}

/** Returns a mutation whose `mutate(isOn)` sets the push switch of `kind`. */
export function usePushSwitchMutation(kind, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isOn) => apiClient.patch('/notifications/settings', { [kind]: isOn }),
    // In order, so that the last reply holds every switch's final state.
    scope: { id: 'pushSwitches' },
    onSuccess: ({ data }) => queryClient.setQueriesData({ queryKey: SETTINGS_KEY }, data),
    ...options,
  });
}
