import { SOCKET_EVENTS } from '@scanline-scout/common/schemas/conversations.js';
import { ACTIVITY_EVENT } from '@scanline-scout/common/schemas/notifications.js';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useIsForeground } from '../../hooks/useIsForeground.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { apiClient } from '../../service/apiClient.js';
import {
  UNREAD_COUNT_KEY,
  cacheNewMessage,
  cacheUnreadCount,
  cacheUpdatedMessage,
  syncDeletedConversation,
  syncMissedMessages,
} from '../../service/messageCache.js';
import { invalidateNotifications } from '../../service/notifications.js';
import { connectSocket } from '../../service/socket.js';
import { selectToken } from '../../store/sessionSlice.js';
import { SocketContext } from './SocketContext.js';

/** Keeps a socket open while a signed-in user is online and the app is in the foreground. */
const SocketProvider = ({ children }) => {
  const queryClient = useQueryClient();
  const token = useSelector(selectToken);
  const isOnline = useIsOnline();
  // The system may drop a background app's socket silently, so each return opens a new one.
  const isForeground = useIsForeground();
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
      invalidateNotifications(queryClient);
    });
    socket.on('disconnect', () => setConnectedSocket(null));
    socket.on(SOCKET_EVENTS.messageNew, (message) => cacheNewMessage(queryClient, message));
    socket.on(SOCKET_EVENTS.messageUpdate, (message) => cacheUpdatedMessage(queryClient, message));
    socket.on(SOCKET_EVENTS.unreadUpdate, ({ unreadCount }) =>
      cacheUnreadCount(queryClient, unreadCount),
    );
    socket.on(SOCKET_EVENTS.conversationDelete, ({ conversationId }) =>
      syncDeletedConversation(queryClient, conversationId),
    );
    socket.on(ACTIVITY_EVENT, () => invalidateNotifications(queryClient));
    return disconnect;
  }, [isForeground, isOnline, queryClient, token]);

  return <SocketContext value={connectedSocket}>{children}</SocketContext>;
};

export default SocketProvider;
