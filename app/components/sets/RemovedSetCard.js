import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';

/** Stands in for the content of a card whose set is no longer public. */
const RemovedSetCard = () => {
  const { tw } = useTheme();

  return (
    <View accessible>
      <View style={tw`aspect-4/3 w-full items-center justify-center rounded-t-lg bg-neutral-soft`}>
        <Icon name="television-classic-off" size={36} color="secondary" />
      </View>
      <View style={tw`min-h-26 gap-0.5 p-2`}>
        <Text variant="label">Removed</Text>
        <Text variant="small" color="secondary">
          This set was removed and is no longer public.
        </Text>
      </View>
    </View>
  );
};

export default RemovedSetCard;
