import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectTheme, setTheme } from '../../store/preferencesSlice.js';
import MenuRow from '../ui/MenuRow.js';
import SelectionSheet from '../ui/SelectionSheet.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic', description: "Follows your phone's setting" },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const AppearanceRow = () => {
  const dispatch = useDispatch();
  const theme = useSelector(selectTheme);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon="moon-outline"
        tone="purple"
        label="Appearance"
        description={THEME_OPTIONS.find(({ value }) => value === theme)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Appearance"
        options={THEME_OPTIONS}
        selectedValues={[theme]}
        onSelect={({ value }) => dispatch(setTheme(value))}
      />
    </>
  );
};

export default AppearanceRow;
