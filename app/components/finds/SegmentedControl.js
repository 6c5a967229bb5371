import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

/** A single choice among a few `options`, each `{value, label, icon?}`. */
const SegmentedControl = ({ label, options, value, onChange }) => {
  const { tw } = useTheme();

  const renderOption = (option) => {
    const isSelected = option.value === value;
    const color = isSelected ? 'accent' : 'secondary';
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        aria-label={option.label}
        onPress={() => onChange(option.value)}
        style={tw.style(
          'min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-xl border-[1.5px] px-2',
          isSelected ? 'border-accent bg-accent-soft' : 'border-border',
        )}
      >
        {option.icon && <Icon name={option.icon} size={16} color={color} />}
        <Text variant="small" weight="semibold" color={color}>
          {option.label}
        </Text>
      </Touchable>
    );
  };

  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-2`}>
      {options.map(renderOption)}
    </View>
  );
};

export default SegmentedControl;
