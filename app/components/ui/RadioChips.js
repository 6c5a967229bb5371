import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Chip from './Chip.js';

/** A chip per item of `options`, of which `value` is selected. `label` names the group. */
const RadioChips = ({
  label,
  options,
  getLabel = String,
  getIcon,
  value,
  onChange,
  ...chipProps
}) => {
  const { tw } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-x-2`}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          icon={getIcon?.(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          {...chipProps}
        />
      ))}
    </View>
  );
};

export default RadioChips;
