import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import IconTile from './IconTile.js';
import Text from './Text.js';

const AVATAR_TONES = ['accent', 'success', 'warning', 'purple', 'pink'];

function getAvatarTone(username) {
  const checksum = [...username].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

const Avatar = ({ username, size = 40 }) => {
  const { tw } = useTheme();

  if (!username) {
    return <IconTile icon="person" tone="neutral" size={size} isRound />;
  }
  const tone = getAvatarTone(username);

  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full bg-${tone}-soft`,
        { width: size, height: size },
      ]}
    >
      <Text
        color={tone}
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.54 }}
      >
        {username[0].toUpperCase()}
      </Text>
    </View>
  );
};

export default Avatar;
