import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from './Icon.js';

const Logo = ({ size = 40, isInverted = false }) => {
  const { tw } = useTheme();

  return (
    <View
      style={[
        tw.style('items-center justify-center', isInverted ? 'bg-white' : 'bg-accent-fill'),
        { width: size, height: size, borderRadius: size / 4 },
      ]}
    >
      <Icon
        name="television-classic"
        size={size * 0.65}
        color={isInverted ? 'accent-fill' : 'white'}
      />
    </View>
  );
};

export default Logo;
