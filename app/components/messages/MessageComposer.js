import { MAX_BODY_LENGTH } from '@scanline-scout/common/limits.js';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { INPUT_TEXT_CLASSES } from '../../assets/css/Field.styles.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import UnblockButton from '../people/UnblockButton.js';
import FieldFrame from '../ui/FieldFrame.js';
import IconButton from '../ui/IconButton.js';
import Text from '../ui/Text.js';

/** The send box, under `children`. While the other user is blocked, it keeps the draft. */
const MessageComposer = ({ conversation, canSend, hasUnsentMessages, onSend, children }) => {
  const { otherUser, isOtherUserBlocked, hasOtherUserLeft } = conversation;
  const { tw, colors, isDark } = useTheme();
  const [draft, setDraft] = useState('');
  const body = draft.trim();
  const isTooLong = body.length > MAX_BODY_LENGTH;
  useDiscardGuard(body !== '' || hasUnsentMessages);

  const handleSend = () => {
    onSend(body);
    setDraft('');
  };

  if (hasOtherUserLeft) {
    return (
      <Text variant="small" color="secondary" style={tw`py-2 text-center`}>
        {otherUser.username} has left Scanline Scout, so you can't reply.
      </Text>
    );
  }
  if (isOtherUserBlocked) {
    return (
      <View style={tw`flex-row items-center gap-3`}>
        <Text variant="small" color="secondary" style={tw`flex-1`}>
          You blocked {otherUser.username}. You can't message each other.
        </Text>
        <UnblockButton user={otherUser} />
      </View>
    );
  }
  return (
    <>
      {children}
      <FieldFrame error={isTooLong && `Too long: ${body.length} of ${MAX_BODY_LENGTH} characters.`}>
        <View style={tw`flex-row items-end gap-2`}>
          <TextInput
            aria-label="Message"
            value={draft}
            onChangeText={setDraft}
            placeholder="Write a message"
            placeholderTextColor={colors.secondary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            multiline
            style={tw.style(INPUT_TEXT_CLASSES, 'max-h-32 min-h-11 rounded-3xl bg-field px-4 py-3')}
          />
          <IconButton
            icon="arrow-up"
            label="Send"
            variant="primary"
            isDisabled={!canSend || body === '' || isTooLong}
            onPress={handleSend}
          />
        </View>
      </FieldFrame>
    </>
  );
};

export default MessageComposer;
