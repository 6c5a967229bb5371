import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A pill. It is a checkbox when `isSelected` is given, and a button otherwise. */
const Chip = ({ label, icon, isSelected, isRemovable = false, style, ...pressableProps }) => {
  const { tw } = useTheme();
  const isFilled = isSelected || isRemovable;
  const isCheckbox = isSelected !== undefined && !isRemovable;
  const color = isFilled ? 'white' : 'primary';

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? isSelected : undefined}
      aria-label={isRemovable ? `Remove ${label}` : label}
      style={[tw`min-h-11 min-w-11 max-w-full justify-center py-1`, style]}
      {...pressableProps}
    >
      <View
        style={tw.style(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3.5',
          isFilled ? 'bg-accent-fill' : 'bg-neutral-soft',
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="small" weight="medium" color={color} numberOfLines={1} style={tw`shrink`}>
          {label}
        </Text>
        {isRemovable && <Icon name="close" size={16} color={color} />}
      </View>
    </Touchable>
  );
};

export default Chip;
