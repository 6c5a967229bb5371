import { SOCKET_EVENTS } from '@scanline-scout/common/schemas/conversations.js';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { apiClient } from '../../service/apiClient.js';
import { connectSocket } from '../../service/socket.js';
import { selectToken } from '../../store/sessionSlice.js';
import { SocketContext } from './SocketContext.js';
import {
  UNREAD_COUNT_KEY,
  cacheNewMessage,
  cacheUnreadCount,
  cacheUpdatedMessage,
  syncMissedMessages,
} from './messageCache.js';

/** Keeps a socket open while a signed-in user is online and the app is in the foreground. */
const SocketProvider = ({ children }) => {
  const queryClient = useQueryClient();
  const token = useSelector(selectToken);
  const isOnline = useIsOnline();
  // The system may drop a background app's socket silently, so each return opens a new one.
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [connectedSocket, setConnectedSocket] = useState(null);

  useEffect(() => {
    if (!token || !isOnline || !isForeground) {
      return undefined;
    }
    const { socket, disconnect } = connectSocket({
      baseUrl: apiClient.defaults.baseURL,
      token,
      // The 401 of this background request signs the user out.
      onSessionEnd: () => queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY }),
    });
    socket.on('connect', () => {
      setConnectedSocket(socket);
      syncMissedMessages(queryClient);
    });
    socket.on('disconnect', () => setConnectedSocket(null));
    socket.on(SOCKET_EVENTS.messageNew, (message) => cacheNewMessage(queryClient, message));
    socket.on(SOCKET_EVENTS.messageUpdate, (message) => cacheUpdatedMessage(queryClient, message));
    socket.on(SOCKET_EVENTS.unreadUpdate, ({ unreadCount }) =>
      cacheUnreadCount(queryClient, unreadCount),
    );
    return disconnect;
  }, [isForeground, isOnline, queryClient, token]);

  return <SocketContext value={connectedSocket}>{children}</SocketContext>;
};

export default SocketProvider;
