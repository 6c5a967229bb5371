import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import { formatMessageBody } from './messageText.js';

const STATUS_ICONS = {
  Sending: 'time-outline',
  'Not sent': 'alert-circle-outline',
  Sent: 'checkmark',
  Read: 'checkmark-done',
};

// A long press selects text. Without a handler, releasing it would also count as a press.
function ignoreLongPress() {}

/** A chat bubble. An outgoing one has a `status`, which is a key of `STATUS_ICONS`. */
const MessageBubble = ({ body, caption, status, isOutgoing, onPress }) => {
  const { tw } = useTheme();
  const Container = onPress ? Touchable : View;
  const text = formatMessageBody(body);
  const incomingColor = body === null ? 'secondary' : 'primary';

  return (
    <Container
      accessible
      aria-label={isOutgoing ? `You: ${text}. ${status}` : `${text}. ${caption}`}
      testID="message-bubble"
      onPress={onPress}
      onLongPress={ignoreLongPress}
      style={tw.style(
        'max-w-[82%] gap-0.5 rounded-2xl px-3 py-2',
        isOutgoing ? 'self-end rounded-br bg-accent-fill' : 'self-start rounded-bl bg-neutral-soft',
      )}
    >
      <Text selectable color={isOutgoing ? 'white' : incomingColor}>
        {text}
      </Text>
      <View style={tw`flex-row items-center justify-end gap-1`}>
        <Text variant="micro" weight="regular" color={isOutgoing ? 'white' : 'secondary'}>
          {caption}
        </Text>
        {isOutgoing && <Icon name={STATUS_ICONS[status]} size={14} color="white" />}
      </View>
    </Container>
  );
};

export default MessageBubble;
