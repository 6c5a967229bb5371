import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { toggleValue } from '../../utils/arrays.js';
import Chip from './Chip.js';

/** A chip per item of `options`, of which `values` are selected. `children` follow the last chip. */
const CheckboxChips = ({ options, getLabel = String, values, onChange, children }) => {
  const { tw } = useTheme();

  return (
    <View style={tw`flex-row flex-wrap gap-x-2`}>
      {options.map((option) => (
        <Chip
          key={option}
          label={getLabel(option)}
          isSelected={values.includes(option)}
          onPress={() => onChange(toggleValue(values, option))}
        />
      ))}
      {children}
    </View>
  );
};

export default CheckboxChips;
