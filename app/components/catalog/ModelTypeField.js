import { SET_TYPES } from '@scanline-scout/common/enums.js';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { SET_TYPE_DETAILS } from '../../constants/setTypes.js';
import { useTheme } from '../../context/ThemeContext.js';
import Chip from '../ui/Chip.js';
import FieldFrame from '../ui/FieldFrame.js';

const ModelTypeField = ({ control }) => {
  const { tw } = useTheme();
  const { field, fieldState } = useController({ control, name: 'type' });

  return (
    <FieldFrame label="Type" icon="shapes-outline" error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Type" style={tw`flex-row flex-wrap gap-x-2`}>
        {SET_TYPES.map((type) => (
          <Chip
            key={type}
            role="radio"
            label={SET_TYPE_DETAILS[type].label}
            isSelected={field.value === type}
            onPress={() => field.onChange(type)}
          />
        ))}
      </View>
    </FieldFrame>
  );
};

export default ModelTypeField;
