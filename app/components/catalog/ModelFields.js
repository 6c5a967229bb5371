import { MAX_BODY_LENGTH } from '@scanline-scout/common/limits.js';
import { MODEL_FIELD_LABELS } from '@scanline-scout/common/schemas/models.js';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import FormField from '../ui/FormField.js';
import ModelInputsField from './ModelInputsField.js';
import ModelTypeField from './ModelTypeField.js';

const YEAR_INPUT_PROPS = { icon: 'calendar-outline', inputMode: 'numeric', maxLength: 4 };

const ModelFields = ({ control }) => {
  const { tw } = useTheme();
  const getFieldProps = (name) => ({ control, name, label: MODEL_FIELD_LABELS[name] });

  return (
    <>
      <FormField
        {...getFieldProps('brand')}
        icon="business-outline"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        {...getFieldProps('modelNumber')}
        icon="barcode-outline"
        hint="As printed on the label, like PVM-20M2U."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ModelTypeField control={control} />
      <FormField
        {...getFieldProps('screenSizeIn')}
        icon="resize-outline"
        hint="The diagonal in inches, as the maker gave it."
        inputMode="decimal"
      />
      <FormField
        {...getFieldProps('tubeType')}
        icon="aperture-outline"
        placeholder="Trinitron, shadow mask…"
        autoCorrect={false}
      />
      <ModelInputsField control={control} />
      <FormField
        control={control}
        name="otherInputs"
        label="Other inputs"
        icon="add-circle-outline"
        hint="Separate them with commas."
        autoCorrect={false}
      />
      <View style={tw`flex-row gap-3`}>
        <FormField {...getFieldProps('yearFrom')} {...YEAR_INPUT_PROPS} style={tw`flex-1`} />
        <FormField {...getFieldProps('yearTo')} {...YEAR_INPUT_PROPS} style={tw`flex-1`} />
      </View>
      <FormField
        {...getFieldProps('notes')}
        icon="document-text-outline"
        multiline
        maxLength={MAX_BODY_LENGTH}
      />
    </>
  );
};

export default ModelFields;
