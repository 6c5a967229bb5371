import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { postReadReceipt } from '../../service/conversations.js';
import { useConnectedSocket } from './SocketContext.js';

const MAX_RETRY_COUNT = 2;

/** Marks the loaded `messages` to `userId` as read while the Thread is on screen. */
export function useReadReceipt({ conversationId, messages, userId }) {
  const isFocused = useIsFocused();
  // The socket is connected only while the app is online and in the foreground.
  const isConnected = useConnectedSocket() !== null;
  const { mutate: sendReceipt } = useMutation({
    mutationFn: postReadReceipt,
    retry: MAX_RETRY_COUNT,
  });
  const lastReceivedMessage = messages.find(
    (message) => message.recipientId === userId && message.body !== null,
  );
  const lastMessageId = lastReceivedMessage?.readAt === null ? lastReceivedMessage.id : null;

  useEffect(() => {
    if (lastMessageId && isFocused && isConnected) {
      sendReceipt({ conversationId, lastMessageId });
    }
  }, [conversationId, isConnected, isFocused, lastMessageId, sendReceipt]);
}
