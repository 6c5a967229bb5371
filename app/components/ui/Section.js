import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Text from './Text.js';

const Section = ({ title, children }) => {
  const { tw } = useTheme();

  return (
    <View style={tw`gap-2`}>
      <Text role="heading" variant="overline" color="secondary" style={tw`px-1`}>
        {title}
      </Text>
      {children}
    </View>
  );
};

export default Section;
