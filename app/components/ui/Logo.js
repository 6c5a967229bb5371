import { Image, View } from 'react-native';
import logoImage from '../../assets/images/logo.png';
import { useTheme } from '../../context/ThemeContext.js';

const Logo = ({ size = 40, isInverted = false }) => {
  const { tw, colors } = useTheme();

  return (
    <View
      style={[
        tw.style('items-center justify-center', isInverted ? 'bg-white' : 'bg-accent-fill'),
        { width: size, height: size, borderRadius: size / 4 },
      ]}
    >
      <Image
        aria-hidden
        source={logoImage}
        tintColor={isInverted ? colors['accent-fill'] : colors.white}
        style={tw`h-3/4 w-3/4`}
      />
    </View>
  );
};

export default Logo;
