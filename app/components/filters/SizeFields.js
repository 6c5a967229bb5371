import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { formatSizeRange } from '../../utils/describeFilters.js';
import Chip from '../ui/Chip.js';
import FormField from '../ui/FormField.js';

const COMMON_RANGES = [{ sizeMax: 14 }, { sizeMin: 20, sizeMax: 27 }, { sizeMin: 28 }];
const MAX_SIZE_TEXT_LENGTH = 12;

const SizeFields = () => {
  const { tw } = useTheme();
  const { control, setValue, clearErrors } = useFormContext();
  const [minText, maxText] = useWatch({ name: ['sizeMin', 'sizeMax'] });

  const setSizeText = (name, text) => {
    setValue(name, text);
    clearErrors(['sizeMin', 'sizeMax']);
  };

  const renderField = (name, fieldProps) => (
    <FormField
      control={control}
      name={name}
      placeholder="Inches"
      inputMode="decimal"
      maxLength={MAX_SIZE_TEXT_LENGTH}
      onChangeText={(text) => setSizeText(name, text)}
      style={tw`flex-1`}
      {...fieldProps}
    />
  );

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
      <View style={tw`flex-row gap-3`}>
        {renderField('sizeMin', { label: 'Min size', icon: 'resize-outline' })}
        {renderField('sizeMax', { label: 'Max size' })}
      </View>
      <View style={tw`flex-row flex-wrap gap-x-2`}>{COMMON_RANGES.map(renderRange)}</View>
    </View>
  );
};

export default SizeFields;
