import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { formatTime } from '../../utils/dates.js';
import DayLabel from './DayLabel.js';
import MessageAttachments from './MessageAttachments.js';
import MessageBubble from './MessageBubble.js';
import { isFirstOfDay } from './messageText.js';

const MessageRow = ({ message, previousMessage, isOutgoing, isRead, onSelect }) => {
  const { tw } = useTheme();
  const isReportable = !isOutgoing && message.body !== null;

  return (
    <View style={tw`py-0.75`}>
      {isFirstOfDay(message, previousMessage) && <DayLabel time={message.createdAt} />}
      <MessageAttachments message={message} isOutgoing={isOutgoing}>
        <MessageBubble
          body={message.body}
          caption={formatTime(message.createdAt)}
          status={isRead ? 'Read' : 'Sent'}
          isOutgoing={isOutgoing}
          onPress={isReportable ? () => onSelect(message) : undefined}
        />
      </MessageAttachments>
    </View>
  );
};

export default memo(MessageRow);
