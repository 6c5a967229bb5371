import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { formatCount } from '../../utils/plural.js';
import Notice from '../ui/Notice.js';
import Text from '../ui/Text.js';

function describePins(pins) {
  const setCount = pins.reduce((sum, pin) => sum + pin.count, 0);
  return setCount > 0
    ? `${formatCount(setCount, 'set')} in this area`
    : 'No sets here. Zoom out or change filters.';
}

const MapStatus = ({ query, pins }) => {
  const { tw } = useTheme();
  const isLoading = query.isPending || query.isPlaceholderData;

  // The Offline banner explains a paused query.
  if (query.isPaused) {
    return null;
  }
  if (query.isError) {
    return (
      <Notice
        message="We couldn't load the sets in this area."
        actionLabel="Try again"
        onAction={() => query.refetch()}
        style={tw`absolute inset-x-3 top-3 shadow-floating`}
      />
    );
  }
  return (
    <View style={tw`absolute top-3 self-center rounded-full bg-card px-3.5 py-2 shadow-floating`}>
      <Text aria-live="polite" variant="small" weight="semibold">
        {isLoading ? 'Looking for sets…' : describePins(pins)}
      </Text>
    </View>
  );
};

export default MapStatus;
