import { View as AnimatableView } from 'react-native-animatable';
import { useTheme } from '../../context/ThemeContext.js';

const PULSE_ANIMATION = { from: { opacity: 1 }, to: { opacity: 0.5 } };

const Skeleton = ({ style }) => {
  const { tw } = useTheme();

  return (
    <AnimatableView
      animation={PULSE_ANIMATION}
      direction="alternate"
      duration={800}
      iterationCount="infinite"
      isInteraction={false}
      useNativeDriver
      style={[tw`rounded-md bg-border`, style]}
    />
  );
};

export default Skeleton;
