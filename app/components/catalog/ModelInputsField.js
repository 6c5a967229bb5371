import { useState } from 'react';
import { useController } from 'react-hook-form';
import CheckboxChips from '../ui/CheckboxChips.js';
import FieldFrame from '../ui/FieldFrame.js';

const COMMON_INPUTS = ['RF', 'Composite', 'S-Video', 'Component', 'RGB', 'SCART', 'VGA', 'SDI'];

const ModelInputsField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'inputs' });
  // A deselected uncommon input keeps its chip, so that it can be selected again.
  const [options] = useState(() => [...new Set([...COMMON_INPUTS, ...field.value])]);

  return (
    <FieldFrame label="Inputs" icon="video-input-component" error={fieldState.error?.message}>
      <CheckboxChips options={options} values={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
};

export default ModelInputsField;
