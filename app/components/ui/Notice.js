import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useWrappingColumnStyle } from '../../hooks/useWrappingColumnStyle.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const MIN_MESSAGE_WIDTH = 160;

const Notice = ({ message, tone = 'danger', icon, actionLabel, onAction, style }) => {
  const { tw } = useTheme();
  const messageStyle = useWrappingColumnStyle(MIN_MESSAGE_WIDTH);
  const isError = tone === 'danger';
  const defaultIcon = isError ? 'alert-circle' : 'information-circle';

  if (!message) {
    return null;
  }
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      style={[tw`flex-row items-center gap-2 rounded-xl px-3 bg-${tone}-soft`, style]}
    >
      <Icon name={icon ?? defaultIcon} size={18} color={tone} />
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2`}>
        <Text
          variant="small"
          weight="medium"
          color={tone}
          style={[tw`min-w-0 py-2.5`, messageStyle]}
        >
          {message}
        </Text>
        {onAction && (
          <Touchable onPress={onAction} style={tw`min-h-11 min-w-11 justify-center`}>
            <Text variant="small" weight="bold" color={tone} style={tw`underline`}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
};

export default Notice;
