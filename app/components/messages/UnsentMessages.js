import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Button from '../ui/Button.js';
import Text from '../ui/Text.js';
import MessageAttachments from './MessageAttachments.js';
import MessageBubble from './MessageBubble.js';

/** The messages of `outbox` that are still sending or have failed. */
const UnsentMessages = ({ outbox }) => {
  const { tw } = useTheme();

  const renderFailure = (message) => (
    <View style={tw`items-end gap-1.5 py-1.5`}>
      <Text role="alert" aria-live="polite" variant="small" weight="medium" color="danger">
        {message.errorMessage}
      </Text>
      <View style={tw`flex-row gap-2`}>
        <Button
          label="Delete"
          variant="secondary"
          isCompact
          onPress={() => outbox.discardMessage(message)}
        />
        <Button
          label="Resend"
          icon="refresh"
          variant="soft"
          isCompact
          isDisabled={!outbox.canSend}
          onPress={() => outbox.resendMessage(message)}
        />
      </View>
    </View>
  );

  const renderMessage = (message) => {
    const status = message.errorMessage ? 'Not sent' : 'Sending';
    return (
      <View key={message.clientId} style={tw`py-0.75`}>
        <MessageAttachments message={message} isOutgoing>
          <MessageBubble body={message.body} caption={status} status={status} isOutgoing />
        </MessageAttachments>
        {message.errorMessage && renderFailure(message)}
      </View>
    );
  };

  return <View>{outbox.unsentMessages.map(renderMessage)}</View>;
};

export default UnsentMessages;
