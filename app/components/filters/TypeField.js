import { Picker } from '@react-native-picker/picker';
import { SET_TYPES } from '@scanline-scout/common/enums.js';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { getFieldBoxClasses } from '../../assets/css/Field.styles.js';
import { SET_TYPE_DETAILS } from '../../constants/setTypes.js';
import { useTheme } from '../../context/ThemeContext.js';
import FieldFrame from '../ui/FieldFrame.js';

// An option's value is a comma-separated list, because a saved search can hold several types.
function parseTypes(optionValue) {
  return optionValue.split(',').filter(Boolean);
}

function renderOption(optionValue) {
  const labels = parseTypes(optionValue).map((type) => SET_TYPE_DETAILS[type].label);
  return (
    <Picker.Item key={optionValue} value={optionValue} label={labels.join(', ') || 'All types'} />
  );
}

const TypeField = () => {
  const { tw, colors } = useTheme();
  const { field } = useController({ name: 'types' });
  const selectedValue = field.value.join(',');
  const optionValues = [...new Set(['', ...SET_TYPES, selectedValue])];

  return (
    <FieldFrame label="Type" icon="shapes-outline">
      <View style={tw.style(getFieldBoxClasses({}), 'overflow-hidden px-2')}>
        <Picker
          accessibilityLabel="Type"
          mode="dropdown"
          selectedValue={selectedValue}
          onValueChange={(optionValue) => field.onChange(parseTypes(optionValue))}
          dropdownIconColor={colors.secondary}
          style={tw`min-h-12 flex-1 border-0 bg-transparent font-regular text-[16px] text-primary`}
          itemStyle={tw`h-32 font-regular text-[16px] text-primary`}
        >
          {optionValues.map(renderOption)}
        </Picker>
      </View>
    </FieldFrame>
  );
};

export default TypeField;
