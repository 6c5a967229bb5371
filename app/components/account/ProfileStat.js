import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Text from '../ui/Text.js';

const ProfileStat = ({ label, value }) => {
  const { tw } = useTheme();

  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={tw`flex-1 items-center`}>
      <Text variant="title" color="accent">
        {value}
      </Text>
      <Text variant="overline" color="secondary">
        {label}
      </Text>
    </View>
  );
};

export default ProfileStat;
