import { MODEL_FIELDS } from '@scanline-scout/common/modelFields.js';
import { useController } from 'react-hook-form';
import { formatFieldValue } from '../../utils/modelText.js';
import FieldFrame from '../ui/FieldFrame.js';
import RadioChips from '../ui/RadioChips.js';

const ModelChoiceField = ({ control, name }) => {
  const { field, fieldState } = useController({ control, name });
  const { label, icon, options, isRequired } = MODEL_FIELDS[name];

  return (
    <FieldFrame label={label} icon={icon} error={fieldState.error?.message}>
      <RadioChips
        label={label}
        options={isRequired ? options : [...options, '']}
        getLabel={(option) => (option ? formatFieldValue(name, option) : 'Not sure')}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};

export default ModelChoiceField;
