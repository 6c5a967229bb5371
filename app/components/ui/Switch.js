import { Switch as NativeSwitch } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';

const Switch = ({ label, isOn, onToggle, isDisabled = false }) => {
  const { colors } = useTheme();

  return (
    <NativeSwitch
      // The native switch does not read aria-label.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onToggle}
      disabled={isDisabled}
      thumbColor={colors.white}
      trackColor={{ false: colors.secondary, true: colors['accent-fill'] }}
    />
  );
};

export default Switch;
