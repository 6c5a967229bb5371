import { MAX_BODY_LENGTH } from '@scanline-scout/common/limits.js';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { MIN_FIELD_WIDTH } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useWrappingColumnStyle } from '../../hooks/useWrappingColumnStyle.js';
import Button from '../ui/Button.js';
import FieldFrame from '../ui/FieldFrame.js';
import FormField from '../ui/FormField.js';
import { ITEM_DETAILS } from './itemDetails.js';

const SHORT_FIELD_PROPS = {
  serialNumber: { autoCapitalize: 'characters', autoCorrect: false },
  manufacturedOn: { placeholder: 'e.g. March 1998' },
  itemCondition: { placeholder: 'e.g. Light burn-in' },
  hours: { inputMode: 'numeric' },
};

/** The private fields of a collection item. They wait behind a button until one has a value. */
const ItemDetailFields = () => {
  const { tw } = useTheme();
  const columnStyle = useWrappingColumnStyle(MIN_FIELD_WIDTH);
  const form = useFormContext();
  const [isOpen, setIsOpen] = useState(form.getValues(Object.keys(ITEM_DETAILS)).some(Boolean));

  if (!isOpen) {
    return (
      <Button
        label="Add private details"
        icon="lock-closed-outline"
        variant="soft"
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <FieldFrame label="Private details" icon="lock-closed-outline" hint="Only you see these.">
      <View style={tw`mt-1 flex-row flex-wrap gap-x-2 gap-y-3`}>
        {Object.entries(SHORT_FIELD_PROPS).map(([name, props]) => (
          <FormField
            key={name}
            name={name}
            label={ITEM_DETAILS[name].label}
            style={columnStyle}
            {...props}
          />
        ))}
        <FormField
          name="repairNotes"
          label={ITEM_DETAILS.repairNotes.label}
          placeholder="Recapped, RGB mod, new flyback…"
          multiline
          maxLength={MAX_BODY_LENGTH}
          style={tw`w-full`}
        />
      </View>
    </FieldFrame>
  );
};

export default ItemDetailFields;
