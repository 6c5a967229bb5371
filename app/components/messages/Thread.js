import { EXACT_SPOT_BODY } from '@scanline-scout/common/schemas/conversations.js';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useItemMenu } from '../../hooks/useItemMenu.js';
import ReportMenu from '../moderation/ReportMenu.js';
import { useEnablePush } from '../notifications/usePushStatus.js';
import EmptyState from '../ui/EmptyState.js';
import IconButton from '../ui/IconButton.js';
import QueryFallback from '../ui/QueryFallback.js';
import Screen from '../ui/Screen.js';
import ConnectionBanner from './ConnectionBanner.js';
import MessageComposer from './MessageComposer.js';
import MessageList from './MessageList.js';
import MessageSetCard from './MessageSetCard.js';
import SendSpotButton from './SendSpotButton.js';
import ThreadMenu from './ThreadMenu.js';
import { useOutbox } from './useOutbox.js';
import { useReadReceipt } from './useReadReceipt.js';
import { useThread } from './useThread.js';

/** The messages and send box of `conversation`, as the member `userId` sees them. */
const Thread = ({ conversation, userId, attachedSet, onDetachSet }) => {
  const { id: conversationId, otherUser, unsentSpotSet } = conversation;
  const { tw } = useTheme();
  const listRef = useRef(null);
  const enablePush = useEnablePush();
  const menu = useItemMenu();
  const thread = useThread(conversationId);
  const outbox = useOutbox(conversationId, thread.messages);
  const hasUnsentMessages = outbox.unsentMessages.length > 0;
  useReadReceipt({ conversationId, messages: thread.messages, userId });

  const sendMessage = (message) => {
    outbox.sendMessage(message);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    // A first message awaits a reply, which is the moment to ask for notifications.
    if (!thread.messages.some(({ senderId }) => senderId === userId)) {
      enablePush();
    }
  };

  const handleSend = (body) => {
    sendMessage({ body, set: attachedSet, setId: attachedSet?.id });
    onDetachSet();
  };

  const handleSendSpot = () =>
    sendMessage({ body: EXACT_SPOT_BODY, setId: unsentSpotSet.id, isExactSpot: true });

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
      actions={<ThreadMenu otherUser={otherUser} />}
      footer={
        <MessageComposer
          conversation={conversation}
          canSend={outbox.canSend}
          hasUnsentMessages={hasUnsentMessages}
          onSend={handleSend}
        >
          {unsentSpotSet && !outbox.unsentMessages.some(({ isExactSpot }) => isExactSpot) && (
            <SendSpotButton
              set={unsentSpotSet}
              recipient={otherUser}
              isDisabled={!outbox.canSend}
              onSend={handleSendSpot}
            />
          )}
          {attachedSet && (
            <MessageSetCard
              set={attachedSet}
              trailing={
                <IconButton
                  icon="close"
                  label="Remove this set"
                  color="secondary"
                  onPress={onDetachSet}
                />
              }
            />
          )}
        </MessageComposer>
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
