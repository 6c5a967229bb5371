import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';
import { changeDatePart, listDateParts } from './dateParts.js';

const DateSheet = ({ isVisible, date, today, onChange, onClose }) => {
  const { tw, colors } = useTheme();

  const renderPicker = ({ part, label, value, options }) => (
    <View key={part} style={tw`flex-1 overflow-hidden rounded-xl bg-field`}>
      <Picker
        // The native pickers do not read aria-label.
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={value}
        onValueChange={(_value, index) =>
          onChange(changeDatePart(date, { part, value: options[index].value, today }))
        }
        dropdownIconColor={colors.secondary}
        style={tw`min-h-13 border-0 bg-field pl-2 font-regular text-[16px] text-primary`}
        itemStyle={tw`text-primary`}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </View>
  );

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Choose a day">
      <View style={tw`gap-4 px-4`}>
        <View style={tw`flex-row gap-2`}>{listDateParts(date, today).map(renderPicker)}</View>
        <Button label="Done" onPress={onClose} />
      </View>
    </Sheet>
  );
};

export default DateSheet;
