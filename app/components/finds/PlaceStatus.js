import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import { describePrecision } from './placeText.js';

/** Confirms the place that will be saved. `children` is a control at the end of the row. */
const PlaceStatus = ({ title, detail, isLoading = false, children }) => {
  const { tw, colors } = useTheme();

  return (
    <View
      style={tw.style(
        'min-h-12 flex-row items-center gap-2.5 rounded-xl pl-3',
        isLoading ? 'bg-neutral-soft' : 'bg-success-soft',
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="checkmark-circle" color="success" />
      )}
      <View aria-live="polite" style={tw`flex-1 py-2 pr-2`}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="secondary">
          {detail ?? describePrecision('pin')}
        </Text>
      </View>
      {children}
    </View>
  );
};

export default PlaceStatus;
