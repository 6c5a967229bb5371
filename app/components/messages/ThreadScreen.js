import { useQuery } from '@tanstack/react-query';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { fetchConversation } from '../../service/conversations.js';
import QueryFallback from '../ui/QueryFallback.js';
import Screen from '../ui/Screen.js';
import Thread from './Thread.js';
import { getConversationKey } from './messageCache.js';

const ThreadScreen = ({ route }) => {
  const { conversationId } = route.params;
  const currentUser = useCurrentUser();
  const query = useQuery({
    queryKey: getConversationKey(conversationId),
    queryFn: ({ signal }) => fetchConversation(conversationId, { signal }),
  });

  if (!query.data || !currentUser) {
    return (
      <Screen title="Conversation">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return <Thread key={conversationId} conversation={query.data} userId={currentUser.id} />;
};

export default ThreadScreen;
