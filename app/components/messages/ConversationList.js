import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { fetchConversations } from '../../service/conversations.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import ConversationRow from './ConversationRow.js';
import { INBOX_KEY, UNREAD_COUNT_KEY } from './messageCache.js';
import { useOpenThread } from './useOpenThread.js';

const ConversationList = () => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const openThread = useOpenThread();
  const query = usePagedQuery({ queryKey: INBOX_KEY, fetchPage: fetchConversations });

  // No socket event announces that a conversation was deleted with the other user's account.
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({ queryKey: INBOX_KEY });
      queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY });
    }, [queryClient]),
  );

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
