import { useIsRestoring, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useDevice } from '../../context/DeviceContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { removePrivateQueries, syncPrivateQueries } from '../../service/session/privateQueries.js';
import { persistSession, restoreSession } from '../../service/session/sessionStorage.js';
import { sendPendingRevocations } from '../../service/session/tokenRevocation.js';
import { selectIsSignedIn, selectToken } from '../../store/sessionSlice.js';

/** Restores the saved session and saves its changes. Returns true once it is restored. */
export function useSavedSession() {
  const store = useStore();
  const queryClient = useQueryClient();
  const isRestoringQueries = useIsRestoring();
  const { secureStore } = useDevice();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    if (isRestoringQueries) {
      return;
    }
    restoreSession(store, secureStore).then(() => {
      if (!selectIsSignedIn(store.getState())) {
        removePrivateQueries(queryClient);
      }
      setIsRestored(true);
    });
  }, [isRestoringQueries, queryClient, secureStore, store]);

  useEffect(() => persistSession(store, secureStore), [secureStore, store]);

  return isRestored;
}

/** Keeps one user's cached data from the next user, and refetches it after a new sign-in. */
export function usePrivateQuerySync() {
  const queryClient = useQueryClient();
  const token = useSelector(selectToken);
  const userId = useCurrentUser()?.id;
  const syncedSession = useRef({ token, userId });

  useEffect(() => {
    if (token !== syncedSession.current.token) {
      syncPrivateQueries(queryClient, { previousUserId: syncedSession.current.userId, userId });
      syncedSession.current = { token, userId };
    }
  }, [queryClient, token, userId]);
}

/** Sends queued revocations at launch and after each sign-out, with backoff until they succeed. */
export function usePendingRevocations() {
  const { secureStore } = useDevice();
  const token = useSelector(selectToken);
  const { mutate: sendRevocations } = useMutation({
    mutationFn: () => sendPendingRevocations(secureStore),
    networkMode: 'online',
    retry: true,
    scope: { id: 'revocations' },
  });

  useEffect(() => {
    sendRevocations();
  }, [sendRevocations, token]);
}
