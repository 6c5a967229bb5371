import { Pressable, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import RowLabel from './RowLabel.js';

/** A labeled switch whose whole row is the touch target. */
const SwitchRow = ({
  label,
  description,
  accessibilityLabel = label,
  isOn,
  onToggle,
  isDisabled = false,
  style,
}) => {
  const { tw, colors } = useTheme();

  return (
    <View
      aria-disabled={isDisabled}
      style={[
        tw.style('min-h-12 flex-row items-center gap-3 py-2', isDisabled && 'opacity-50'),
        style,
      ]}
    >
      <RowLabel label={label} description={description} />
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onToggle(!isOn)}
        style={tw`absolute inset-0`}
      />
      <Switch
        // The native switch does not read aria-label.
        accessibilityLabel={accessibilityLabel}
        value={isOn}
        onValueChange={onToggle}
        disabled={isDisabled}
        thumbColor={colors.white}
        trackColor={{ false: colors.secondary, true: colors['accent-fill'] }}
      />
    </View>
  );
};

export default SwitchRow;
