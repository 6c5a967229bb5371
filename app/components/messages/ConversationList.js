import { useNavigation } from '@react-navigation/native';
import { useConversations } from '../../service/conversations.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import ConversationRow from './ConversationRow.js';
import { useOpenThread } from './useOpenThread.js';

const ConversationList = () => {
  const navigation = useNavigation();
  const openThread = useOpenThread();
  const query = useConversations();

  const renderConversation = ({ item: conversation }) => (
    <ConversationRow conversation={conversation} onPress={() => openThread(conversation)} />
  );

  return (
    <PagedList
      query={query}
      renderItem={renderConversation}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          hint="Open a set to message the collector who logged it or anyone who commented."
          actionLabel="Browse sets"
          onAction={() => navigation.navigate('Feed')}
        />
      }
    />
  );
};

export default ConversationList;
