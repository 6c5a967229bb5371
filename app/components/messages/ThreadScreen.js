import { useQuery } from '@tanstack/react-query';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { getConversationQueryOptions } from '../../service/conversations.js';
import EmptyState from '../ui/EmptyState.js';
import QueryFallback from '../ui/QueryFallback.js';
import Screen from '../ui/Screen.js';
import Thread from './Thread.js';

/** With the `set` param, the next message carries that set's card. */
const ThreadScreen = ({ navigation, route }) => {
  const { conversationId, set } = route.params;
  const currentUser = useCurrentUser();
  const query = useQuery(getConversationQueryOptions(conversationId));

  // A conversation is deleted only with the account of a member.
  if (query.error?.status === 404) {
    const username = query.data?.otherUser.username;
    return (
      <Screen title={username ?? 'Conversation'} isScrollable>
        <EmptyState
          icon="person-remove-outline"
          title={username ? `${username} has left` : 'No longer here'}
          hint={
            username
              ? 'They deleted their account, and this conversation went with it.'
              : 'The other collector has left, or this conversation belongs to another account.'
          }
          actionLabel="Back to Inbox"
          onAction={() => navigation.popTo('Tabs', { screen: 'Inbox' })}
        />
      </Screen>
    );
  }
  if (!query.data || !currentUser) {
    return (
      <Screen title="Conversation">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Thread
      key={conversationId}
      conversation={query.data}
      userId={currentUser.id}
      attachedSet={set}
      onDetachSet={() => navigation.setParams({ set: undefined })}
    />
  );
};

export default ThreadScreen;
