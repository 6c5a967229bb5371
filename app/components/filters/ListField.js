import { useState } from 'react';
import { useController } from 'react-hook-form';
import { toggleValue } from '../../utils/arrays.js';
import CheckboxChips from '../ui/CheckboxChips.js';
import Chip from '../ui/Chip.js';
import FieldFrame from '../ui/FieldFrame.js';
import SelectionSheet from '../ui/SelectionSheet.js';

/** Chips for `options`. With `allOptions`, a further chip opens them as a list with `sheetProps`. */
const ListField = ({ name, label, icon, options, allOptions, getLabel = String, sheetProps }) => {
  const { field, fieldState } = useController({ name });
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <FieldFrame label={label} icon={icon} error={fieldState.error?.message}>
      <CheckboxChips
        options={[...new Set([...options, ...field.value])]}
        getLabel={getLabel}
        values={field.value}
        onChange={field.onChange}
      >
        {allOptions && (
          <Chip
            icon="add"
            label="More"
            aria-label={`More ${name}`}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </CheckboxChips>
      {allOptions && (
        <SelectionSheet
          isVisible={isListOpen}
          onClose={() => setIsListOpen(false)}
          title={`Choose ${name}`}
          options={allOptions.map((value) => ({ value, label: getLabel(value) }))}
          selectedValues={field.value}
          onSelect={({ value }) => field.onChange(toggleValue(field.value, value))}
          isMultiple
          {...sheetProps}
        />
      )}
    </FieldFrame>
  );
};

export default ListField;
