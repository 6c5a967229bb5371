import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Button from './Button.js';
import IconTile from './IconTile.js';
import Text from './Text.js';

const EmptyState = ({
  icon = 'television-classic',
  title,
  hint,
  actionLabel,
  onAction,
  children,
}) => {
  const { tw } = useTheme();

  return (
    <View style={tw`grow items-center justify-center gap-2 px-8 py-8`}>
      <IconTile icon={icon} tone="neutral" size={104} isRound style={tw`mb-3`} />
      <Text role="heading" variant="heading" style={tw`text-center`}>
        {title}
      </Text>
      {Boolean(hint) && (
        <Text color="secondary" style={tw`max-w-80 text-center`}>
          {hint}
        </Text>
      )}
      {onAction && (
        <Button label={actionLabel} onPress={() => onAction()} style={tw`mt-3 min-w-40`} />
      )}
      {children}
    </View>
  );
};

export default EmptyState;
