import { MODEL_FIELDS } from '@scanline-scout/common/modelFields.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import CheckboxChips from '../ui/CheckboxChips.js';
import FieldFrame from '../ui/FieldFrame.js';
import FormField from '../ui/FormField.js';

const COMMON_INPUTS = ['RF', 'Composite', 'S-Video', 'Component', 'RGB', 'SCART', 'VGA', 'SDI'];

const ModelInputsField = ({ control, name }) => {
  const { field, fieldState } = useController({ control, name });
  const { label, icon } = MODEL_FIELDS[name];
  // A deselected uncommon input keeps its chip, so that it can be selected again.
  const [options] = useState(() => [...new Set([...COMMON_INPUTS, ...field.value])]);

  return (
    <>
      <FieldFrame label={label} icon={icon} error={fieldState.error?.message}>
        <CheckboxChips options={options} values={field.value} onChange={field.onChange} />
      </FieldFrame>
      <FormField
        control={control}
        name="otherInputs"
        label="Other inputs"
        icon="add-circle-outline"
        hint="Separate them with commas."
        autoCorrect={false}
      />
    </>
  );
};

export default ModelInputsField;
