import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useItemMenu } from '../../hooks/useItemMenu.js';
import ReportMenu from '../moderation/ReportMenu.js';
import EmptyState from '../ui/EmptyState.js';
import QueryFallback from '../ui/QueryFallback.js';
import Screen from '../ui/Screen.js';
import ConnectionBanner from './ConnectionBanner.js';
import MessageComposer from './MessageComposer.js';
import MessageList from './MessageList.js';
import ThreadMenu from './ThreadMenu.js';
import { useOutbox } from './useOutbox.js';
import { useReadReceipt } from './useReadReceipt.js';
import { useThread } from './useThread.js';

/** The messages and send box of `conversation`, as the member `userId` sees them. */
const Thread = ({ conversation, userId }) => {
  const { id: conversationId, otherUser, isOtherUserBlocked } = conversation;
  const { tw } = useTheme();
  const listRef = useRef(null);
  const menu = useItemMenu();
  const thread = useThread(conversationId);
  const outbox = useOutbox(conversationId, thread.messages);
  const hasUnsentMessages = outbox.unsentMessages.length > 0;
  useReadReceipt({ conversationId, messages: thread.messages, userId });

  const handleSend = (body) => {
    outbox.sendMessage(body);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const renderEmptyThread = () => (
    <ScrollView contentContainerStyle={tw`grow`}>
      {thread.query.data ? (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title="Say hello"
          hint={`This conversation is between you and ${otherUser.username}.`}
        />
      ) : (
        <QueryFallback query={thread.query} />
      )}
    </ScrollView>
  );

  return (
    <Screen
      title={otherUser.username}
      actions={<ThreadMenu conversation={conversation} />}
      footer={
        <MessageComposer
          canSend={outbox.canSend}
          hasUnsentMessages={hasUnsentMessages}
          blockedUser={isOtherUserBlocked ? otherUser : null}
          onSend={handleSend}
        />
      }
    >
      <ConnectionBanner query={thread.query} />
      {thread.messages.length > 0 || hasUnsentMessages ? (
        <MessageList
          ref={listRef}
          thread={thread}
          outbox={outbox}
          userId={userId}
          onSelectMessage={menu.openMenu}
        />
      ) : (
        renderEmptyThread()
      )}
      {menu.item && (
        <ReportMenu
          key={menu.item.id}
          title={menu.item.body}
          targetType="message"
          targetId={menu.item.id}
          isVisible={menu.isOpen}
          onClose={menu.closeMenu}
        />
      )}
    </Screen>
  );
};

export default Thread;
