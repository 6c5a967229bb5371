import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import Icon from './Icon.js';
import Text from './Text.js';

const OfflineBanner = ({ message = 'Showing what was last loaded.' }) => {
  const { tw } = useTheme();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <View
      aria-live="polite"
      style={tw`flex-row items-center justify-center gap-2 bg-warning-soft px-4 py-2`}
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="small" weight="bold" color="warning">
        Offline
      </Text>
      <Text variant="small" color="warning" style={tw`shrink`}>
        {message}
      </Text>
    </View>
  );
};

export default OfflineBanner;
