import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from './Icon.js';
import Text from './Text.js';

function getTagColors(tone, isSolid) {
  if (tone === 'overlay') {
    return { background: 'overlay', foreground: 'white' };
  }
  return isSolid
    ? { background: `${tone}-fill`, foreground: 'white' }
    : { background: `${tone}-soft`, foreground: tone };
}

/** A small static label. The extra tone 'overlay' is translucent black, for use on photos. */
const Tag = ({ label, tone = 'neutral', icon, isSolid = false, style }) => {
  const { tw } = useTheme();
  const { background, foreground } = getTagColors(tone, isSolid);

  return (
    <View
      style={[
        tw`shrink flex-row items-center gap-1 self-start rounded-md px-1.5 py-[3px] bg-${background}`,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text
        variant="micro"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={tw`shrink`}
      >
        {label}
      </Text>
    </View>
  );
};

export default Tag;
