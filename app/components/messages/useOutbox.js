import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage } from '../../service/apiClient.js';
import { cacheNewMessage, getConversationKey } from '../../service/messageCache.js';
import { emitMessage } from '../../service/socket.js';
import { createRandomId } from '../../utils/randomId.js';
import { useConnectedSocket } from './SocketContext.js';

/**
 * Sends messages, and holds each with a `clientId` and an `errorMessage` until it is among
 * `storedMessages`. A resend keeps its `clientId`, so the server stores it once.
 */
export function useOutbox(conversationId, storedMessages) {
  const queryClient = useQueryClient();
  const socket = useConnectedSocket();
  const [entries, setEntries] = useState([]);

  const discardMessage = ({ clientId }) => {
    setEntries((current) => current.filter((entry) => entry.clientId !== clientId));
  };

  const setErrorMessage = (clientId, errorMessage) => {
    setEntries((current) =>
      current.map((entry) => (entry.clientId === clientId ? { ...entry, errorMessage } : entry)),
    );
  };

  const transmitMessage = async ({ clientId, body, setId, isExactSpot }) => {
    const payload = { conversationId, clientId, body, setId, isExactSpot };
    setErrorMessage(clientId, null);
    try {
      cacheNewMessage(queryClient, await emitMessage(socket, payload));
      discardMessage({ clientId });
    } catch (error) {
      setErrorMessage(clientId, getErrorMessage(error));
      // The other member may have left.
      queryClient.invalidateQueries({ queryKey: getConversationKey(conversationId) });
    }
  };

  const sendMessage = (message) => {
    const entry = { ...message, clientId: createRandomId(), errorMessage: null };
    setEntries((current) => [...current, entry]);
    transmitMessage(entry);
  };

  // A message whose ack was lost still appears in the thread after the reconnect.
  const unsentMessages = entries.filter(
    (entry) => !storedMessages.some((message) => message.clientId === entry.clientId),
  );

  return {
    canSend: socket !== null,
    unsentMessages,
    sendMessage,
    resendMessage: transmitMessage,
    discardMessage,
  };
}
