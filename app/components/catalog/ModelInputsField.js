import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Chip from '../ui/Chip.js';
import FieldFrame from '../ui/FieldFrame.js';

const COMMON_INPUTS = ['RF', 'Composite', 'S-Video', 'Component', 'RGB', 'SCART', 'VGA', 'SDI'];

const ModelInputsField = ({ control }) => {
  const { tw } = useTheme();
  const { field, fieldState } = useController({ control, name: 'inputs' });
  // A deselected uncommon input keeps its chip, so that it can be selected again.
  const [options] = useState(() => [...new Set([...COMMON_INPUTS, ...field.value])]);

  const toggleInput = (input) =>
    field.onChange(
      field.value.includes(input)
        ? field.value.filter((selectedInput) => selectedInput !== input)
        : [...field.value, input],
    );

  return (
    <FieldFrame label="Inputs" icon="video-input-component" error={fieldState.error?.message}>
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {options.map((input) => (
          <Chip
            key={input}
            label={input}
            isSelected={field.value.includes(input)}
            onPress={() => toggleInput(input)}
          />
        ))}
      </View>
    </FieldFrame>
  );
};

export default ModelInputsField;
