import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from './Icon.js';

const IconTile = ({ icon, tone = 'accent', size = 34, isRound = false, style }) => {
  const { tw } = useTheme();

  return (
    <View
      style={[
        tw.style(
          `items-center justify-center bg-${tone}-soft`,
          isRound ? 'rounded-full' : 'rounded-[10px]',
        ),
        { width: size, height: size },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
};

export default IconTile;
