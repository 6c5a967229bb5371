import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  plain: { classes: 'h-11 w-11', iconColor: 'primary' },
  primary: { classes: 'h-10 w-10 bg-accent-fill', iconColor: 'white' },
  overlay: { classes: 'h-10 w-10 bg-overlay', iconColor: 'white' },
  floating: { classes: 'h-10 w-10 bg-card shadow-floating', iconColor: 'primary' },
};

const IconButton = ({
  icon,
  label,
  variant = 'plain',
  color,
  iconSize = 22,
  isDisabled = false,
  style,
  ...pressableProps
}) => {
  const { tw } = useTheme();
  const { classes, iconColor } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[tw.style('h-11 w-11 items-center justify-center', isDisabled && 'opacity-50'), style]}
      {...pressableProps}
    >
      <View style={tw.style('items-center justify-center rounded-full', classes)}>
        <Icon name={icon} size={iconSize} color={color ?? iconColor} />
      </View>
    </Touchable>
  );
};

export default IconButton;
