import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const Notice = ({ message, tone = 'danger', icon, actionLabel, onAction, style }) => {
  const { tw } = useTheme();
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
      <Text variant="small" weight="medium" color={tone} style={tw`flex-1 py-2.5`}>
        {message}
      </Text>
      {onAction && (
        <Touchable
          onPress={onAction}
          style={tw`min-h-11 min-w-11 max-w-2/5 items-end justify-center`}
        >
          <Text variant="small" weight="bold" color={tone} style={tw`underline`}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

export default Notice;
