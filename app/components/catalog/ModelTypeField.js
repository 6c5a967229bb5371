import { SET_TYPES } from '@scanline-scout/common/enums.js';
import { useController } from 'react-hook-form';
import { SET_TYPE_DETAILS } from '../../constants/setTypes.js';
import FieldFrame from '../ui/FieldFrame.js';
import RadioChips from '../ui/RadioChips.js';

const ModelTypeField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'type' });

  return (
    <FieldFrame label="Type" icon="shapes-outline" error={fieldState.error?.message}>
      <RadioChips
        label="Type"
        options={SET_TYPES}
        getLabel={(type) => SET_TYPE_DETAILS[type].label}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};

export default ModelTypeField;
