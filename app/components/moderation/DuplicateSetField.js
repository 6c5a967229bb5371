import { useState } from 'react';
import SelectField from '../ui/SelectField.js';
import Sheet from '../ui/Sheet.js';
import SetSearch from './SetSearch.js';

/** Chooses the other set of a duplicate report. `value` is that set, or null. */
const DuplicateSetField = ({ value, onChange, error, ...searchProps }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleSelect = (set) => {
    onChange(set);
    setIsSheetOpen(false);
  };

  return (
    <>
      <SelectField
        label="Duplicate of"
        placeholder="Choose the other set"
        value={value?.title}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title="Choose the other set"
        isTall
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <SetSearch onSelect={handleSelect} {...searchProps} />
      </Sheet>
    </>
  );
};

export default DuplicateSetField;
