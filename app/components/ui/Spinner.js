import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';

const Spinner = ({ size = 'large' }) => {
  const { tw, colors } = useTheme();

  return (
    <ActivityIndicator
      // The native indicator does not read aria-label.
      accessibilityLabel="Loading"
      size={size}
      color={colors.accent}
      style={tw`grow p-4`}
    />
  );
};

export default Spinner;
