import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { getConversationKey } from '../../service/messageCache.js';

/** Returns `openThread(conversation, set?)`. It caches `conversation`, so the header renders at once. */
export function useOpenThread() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return (conversation, set) => {
    queryClient.setQueryData(getConversationKey(conversation.id), conversation);
    navigation.navigate('Thread', { conversationId: conversation.id, set });
  };
}
