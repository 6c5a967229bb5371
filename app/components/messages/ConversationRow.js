import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import PersonMenu from '../people/PersonMenu.js';
import Age from '../ui/Age.js';
import Avatar from '../ui/Avatar.js';
import Badge from '../ui/Badge.js';
import Tag from '../ui/Tag.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import { formatMessageBody } from './messageText.js';

const ConversationRow = ({ conversation, onPress }) => {
  const { tw } = useTheme();
  const { otherUser, lastMessage, unreadCount, isOtherUserBlocked } = conversation;
  const isUnread = unreadCount > 0;
  const senderPrefix = lastMessage.senderId === otherUser.id ? '' : 'You: ';
  const preview = senderPrefix + formatMessageBody(lastMessage.body);
  const name = isUnread ? `${otherUser.username}, ${unreadCount} unread` : otherUser.username;

  return (
    <View style={tw`flex-row items-center rounded-xl bg-card shadow-card`}>
      <Touchable
        aria-label={`${name}. ${preview}`}
        onPress={onPress}
        style={tw`flex-1 flex-row items-center gap-3 p-3`}
      >
        <Avatar username={otherUser.username} size={52} />
        <View style={tw`flex-1 gap-1`}>
          <View style={tw`flex-row items-center gap-2`}>
            <Text weight={isUnread ? 'bold' : 'medium'} numberOfLines={1} style={tw`flex-1`}>
              {otherUser.username}
            </Text>
            <Age time={conversation.lastMessageAt} color={isUnread ? 'accent' : 'secondary'} />
          </View>
          <View style={tw`flex-row items-center gap-2`}>
            <Text
              variant="small"
              color={isUnread ? 'primary' : 'secondary'}
              weight={isUnread ? 'semibold' : 'regular'}
              numberOfLines={1}
              style={tw`flex-1`}
            >
              {preview}
            </Text>
            {isOtherUserBlocked && <Tag label="Blocked" />}
            <Badge count={unreadCount} />
          </View>
        </View>
      </Touchable>
      <PersonMenu user={otherUser} style={tw`-ml-3`} />
    </View>
  );
};

export default ConversationRow;
