import { View } from 'react-native';
import { View as AnimatableView } from 'react-native-animatable';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from './Icon.js';
import Text from './Text.js';

const HEADER_CLEARANCE = 64;
const ENTER_ANIMATION = {
  from: { opacity: 0, translateY: -12 },
  to: { opacity: 1, translateY: 0 },
};

/** Appears under the header, where neither the keyboard nor a pinned button can cover it. */
const Toast = ({ message, tone }) => {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();

  return (
    <View
      style={[
        tw`absolute inset-x-4 items-center`,
        { top: top + HEADER_CLEARANCE, pointerEvents: 'none' },
      ]}
    >
      <AnimatableView
        animation={ENTER_ANIMATION}
        duration={180}
        useNativeDriver
        style={tw`max-w-full flex-row items-center gap-2 rounded-xl px-4 py-3 shadow-floating bg-${tone}-fill`}
      >
        <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color="white" />
        <Text weight="medium" color="white" style={tw`shrink`}>
          {message}
        </Text>
      </AnimatableView>
    </View>
  );
};

export default Toast;
