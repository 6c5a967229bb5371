import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from './Icon.js';
import Text from './Text.js';

/** Puts a label above a control, and its error or hint below. */
const FieldFrame = ({ label, icon, error, hint, counter, style, children }) => {
  const { tw } = useTheme();
  const message = error || hint;

  return (
    <View style={[tw`gap-1.5`, style]}>
      {Boolean(label) && (
        <View style={tw`flex-row items-center gap-1.5`}>
          {icon && <Icon name={icon} size={16} color="accent" />}
          <Text variant="label" style={tw`flex-1`}>
            {label}
          </Text>
          {Boolean(counter) && (
            <Text variant="caption" color="secondary">
              {counter}
            </Text>
          )}
        </View>
      )}
      {children}
      {Boolean(message) && (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="small"
          color={error ? 'danger' : 'secondary'}
        >
          {message}
        </Text>
      )}
    </View>
  );
};

export default FieldFrame;
