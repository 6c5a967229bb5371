import { MAX_BODY_LENGTH } from '@scanline-scout/common/limits.js';
import { MODEL_FIELDS } from '@scanline-scout/common/modelFields.js';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useUnits } from '../../hooks/useUnits.js';
import FormField from '../ui/FormField.js';
import ModelChoiceField from './ModelChoiceField.js';
import ModelInputsField from './ModelInputsField.js';

const COMPONENTS_BY_KIND = { choice: ModelChoiceField, list: ModelInputsField };
const INPUT_PROPS_BY_KIND = {
  text: { autoCorrect: false },
  longText: { multiline: true, maxLength: MAX_BODY_LENGTH },
  decimal: { inputMode: 'decimal' },
  year: { inputMode: 'numeric', maxLength: 4 },
};

const ModelTextField = ({ control, name }) => {
  const { weightUnit } = useUnits();
  const { kind, label, icon, hint, autoCapitalize } = MODEL_FIELDS[name];

  return (
    <FormField
      control={control}
      name={name}
      label={name === 'weightKg' ? `${label} (${weightUnit})` : label}
      icon={icon}
      hint={hint}
      autoCapitalize={autoCapitalize}
      {...INPUT_PROPS_BY_KIND[kind]}
    />
  );
};

const ModelFields = ({ control }) => {
  const { tw } = useTheme();

  const renderField = ([name, { kind }]) => {
    const Component = COMPONENTS_BY_KIND[kind] ?? ModelTextField;
    return (
      <View key={name} style={kind === 'year' ? tw`grow basis-2/5` : tw`w-full gap-4`}>
        <Component control={control} name={name} />
      </View>
    );
  };

  return (
    <View style={tw`flex-row flex-wrap gap-x-3 gap-y-4`}>
      {Object.entries(MODEL_FIELDS).map(renderField)}
    </View>
  );
};

export default ModelFields;
