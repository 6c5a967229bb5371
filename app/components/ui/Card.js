import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Text from './Text.js';

const Card = ({ title, action, style, children, ...viewProps }) => {
  const { tw } = useTheme();

  return (
    <View style={[tw`gap-3 rounded-xl bg-card p-4 shadow-card`, style]} {...viewProps}>
      {Boolean(title) && (
        <View style={tw`flex-row items-center gap-2`}>
          <Text role="heading" variant="subheading" style={tw`flex-1`}>
            {title}
          </Text>
          {action && <View style={tw`-my-2.5`}>{action}</View>}
        </View>
      )}
      {children}
    </View>
  );
};

export default Card;
