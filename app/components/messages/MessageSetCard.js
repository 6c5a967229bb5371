import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import SetPrice from '../sets/SetPrice.js';
import SetThumbnail from '../sets/SetThumbnail.js';
import { useEndedLabel } from '../sets/useEndedLabel.js';
import { useOpenSet } from '../sets/useOpenSet.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

/** The summary of the set that a message is about. `trailing` is a control beside it. */
const MessageSetCard = ({ set, trailing, style }) => {
  const { tw } = useTheme();
  const openSet = useOpenSet(set);
  const endedLabel = useEndedLabel(set);
  const isEnded = endedLabel !== null;

  return (
    <View
      testID="message-set-card"
      style={[tw`flex-row items-center rounded-xl border border-border bg-inset`, style]}
    >
      <Touchable onPress={openSet} style={tw`flex-1 flex-row items-center gap-3 p-2`}>
        <SetThumbnail set={set} isEnded={isEnded} style={tw`h-14 w-14 rounded-lg`} />
        <View style={tw`flex-1`}>
          <Text variant="small" weight="semibold" numberOfLines={2}>
            {set.title}
          </Text>
          {isEnded ? (
            <Text variant="small" color="secondary">
              {endedLabel}
            </Text>
          ) : (
            <SetPrice set={set} />
          )}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
};

export default MessageSetCard;
