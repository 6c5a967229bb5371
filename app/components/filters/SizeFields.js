import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { formatSizeRange } from '../../utils/describeFilters.js';
import Chip from '../ui/Chip.js';
import RangeFields from './RangeFields.js';

const COMMON_RANGES = [{ sizeMax: 14 }, { sizeMin: 20, sizeMax: 27 }, { sizeMin: 28 }];

const SizeFields = () => {
  const { tw } = useTheme();
  const { setValue, clearErrors } = useFormContext();
  const [minText, maxText] = useWatch({ name: ['sizeMin', 'sizeMax'] });

  const setSizeText = (name, text) => {
    setValue(name, text);
    clearErrors(['sizeMin', 'sizeMax']);
  };

  const renderRange = (range) => {
    const [min, max] = [range.sizeMin, range.sizeMax].map((size) => String(size ?? ''));
    const isSelected = min === minText && max === maxText;
    const toggleRange = () => {
      setSizeText('sizeMin', isSelected ? '' : min);
      setSizeText('sizeMax', isSelected ? '' : max);
    };
    const label = formatSizeRange(range);
    return (
      <Chip
        key={label}
        label={label}
        isSelected={isSelected}
        onPress={toggleRange}
        style={tw`grow`}
      />
    );
  };

  return (
    <View style={tw`gap-1`}>
      <RangeFields
        name="size"
        icon="resize-outline"
        placeholder="Inches"
        onChangeText={setSizeText}
      />
      <View style={tw`flex-row flex-wrap gap-x-2`}>{COMMON_RANGES.map(renderRange)}</View>
    </View>
  );
};

export default SizeFields;
