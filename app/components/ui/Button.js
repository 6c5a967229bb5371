import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const VARIANT_COLORS = {
  primary: { background: 'accent-fill', foreground: 'white' },
  submit: { background: 'success-fill', foreground: 'white' },
  secondary: { background: 'neutral-soft', foreground: 'primary' },
  soft: { background: 'accent-soft', foreground: 'accent' },
  danger: { background: 'danger-fill', foreground: 'white' },
  dangerSoft: { background: 'danger-soft', foreground: 'danger' },
  text: { background: 'transparent', foreground: 'accent' },
};

const Button = ({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  style,
  ...pressableProps
}) => {
  const { tw, colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        tw.style(
          `flex-row items-center justify-center gap-2 rounded-xl py-2 bg-${background}`,
          isCompact ? 'min-h-11 px-3' : 'min-h-12.5 px-5',
          isDisabled && 'opacity-50',
        ),
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="label" color={foreground} style={tw`min-w-0 shrink text-center`}>
        {label}
      </Text>
    </Touchable>
  );
};

export default Button;
