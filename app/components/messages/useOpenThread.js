import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { getConversationKey } from './messageCache.js';

/** Returns `openThread(conversation)`. It caches `conversation`, so the header renders at once. */
export function useOpenThread() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return (conversation) => {
    queryClient.setQueryData(getConversationKey(conversation.id), conversation);
    navigation.navigate('Thread', { conversationId: conversation.id });
  };
}
