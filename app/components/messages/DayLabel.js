import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import Text from '../ui/Text.js';
import { formatDayLabel } from './messageText.js';

const DayLabel = ({ time }) => {
  const { tw } = useTheme();
  const label = useClockValue((now) => formatDayLabel(time, now));

  return (
    <View style={tw`my-3 self-center rounded-full bg-accent-soft px-3 py-1`}>
      <Text variant="caption" weight="semibold" color="accent">
        {label}
      </Text>
    </View>
  );
};

export default DayLabel;
