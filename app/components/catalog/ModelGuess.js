import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { formatModelName, formatModelSummary } from '../../utils/modelText.js';
import IconTile from '../ui/IconTile.js';
import Text from '../ui/Text.js';

/** What a number that the catalog lacks tells by itself. */
const ModelGuess = ({ guess, style }) => {
  const { tw } = useTheme();

  return (
    <View
      accessible
      testID="model-guess"
      style={[
        tw`flex-row items-center gap-3 rounded-xl border border-dashed border-border bg-inset p-3`,
        style,
      ]}
    >
      <IconTile icon="barcode-outline" tone="neutral" size={40} />
      <View style={tw`flex-1`}>
        <Text variant="label">{formatModelName(guess)}</Text>
        <Text variant="small">{formatModelSummary(guess)}</Text>
        <Text variant="caption" color="secondary">
          From the model number
        </Text>
      </View>
    </View>
  );
};

export default ModelGuess;
