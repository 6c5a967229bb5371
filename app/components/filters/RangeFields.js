import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import FormField from '../ui/FormField.js';

const MAX_TEXT_LENGTH = 20;

/** Inputs for the form's `<name>Min` and `<name>Max`. `onChangeText` also gets the field's name. */
const RangeFields = ({ name, icon, placeholder, onChangeText }) => {
  const { tw } = useTheme();

  return (
    <View style={tw`flex-row gap-3`}>
      {['Min', 'Max'].map((bound) => (
        <FormField
          key={bound}
          name={name + bound}
          label={`${bound} ${name}`}
          icon={bound === 'Min' ? icon : undefined}
          placeholder={placeholder}
          inputMode="decimal"
          maxLength={MAX_TEXT_LENGTH}
          onChangeText={(text) => onChangeText(name + bound, text)}
          style={tw`flex-1`}
        />
      ))}
    </View>
  );
};

export default RangeFields;
