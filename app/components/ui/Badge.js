import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Text from './Text.js';

const MAX_COUNT = 99;

const Badge = ({ count, style }) => {
  const { tw } = useTheme();

  if (!count) {
    return null;
  }
  return (
    <View
      style={[
        tw`h-4.5 min-w-4.5 items-center justify-center rounded-full bg-danger-fill px-1`,
        style,
      ]}
    >
      <Text variant="micro" color="white" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
};

export default Badge;
