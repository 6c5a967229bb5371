import { FlatList } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { isCoveredByReceipt } from '../../utils/threadState.js';
import Notice from '../ui/Notice.js';
import Spinner from '../ui/Spinner.js';
import MessageRow from './MessageRow.js';
import UnsentMessages from './UnsentMessages.js';

// A new message scrolls into view only when the newest ones are already visible.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function getMessageId(message) {
  return message.id;
}

/** The list is inverted: its first item and its header are at the bottom. */
const MessageList = ({ ref, thread, outbox, userId, onSelectMessage }) => {
  const { tw } = useTheme();
  const { messages, loadOlderMessages, isLoadingOlder, hasOlderPageError } = thread;
  const lastReadMessage = messages.find((message) => message.senderId === userId && message.readAt);

  const renderMessage = ({ item: message, index }) => (
    <MessageRow
      message={message}
      previousMessage={messages[index + 1]}
      isOutgoing={message.senderId === userId}
      isRead={isCoveredByReceipt(message, lastReadMessage)}
      onSelect={onSelectMessage}
    />
  );

  const renderOlderPageStatus = () => {
    if (hasOlderPageError) {
      return (
        <Notice
          message="We couldn't load earlier messages."
          actionLabel="Try again"
          onAction={loadOlderMessages}
        />
      );
    }
    return isLoadingOlder ? <Spinner size="small" /> : null;
  };

  return (
    <FlatList
      ref={ref}
      testID="message-list"
      inverted
      data={messages}
      keyExtractor={getMessageId}
      renderItem={renderMessage}
      ListHeaderComponent={<UnsentMessages outbox={outbox} />}
      ListFooterComponent={renderOlderPageStatus()}
      // The error notice changes the content height, which would otherwise retry in a loop.
      onEndReached={hasOlderPageError ? undefined : loadOlderMessages}
      onEndReachedThreshold={1}
      initialNumToRender={15}
      windowSize={9}
      // Android cannot select text in clipped subviews.
      removeClippedSubviews={false}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`column px-3 py-2`}
    />
  );
};

export default MessageList;
