import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Sheet from '../ui/Sheet.js';
import ModelPickerList from './ModelPickerList.js';

/** A sheet that searches the catalog. It calls `onSelect(model)` and then `onClose()`. */
const ModelPicker = ({ isVisible, onSelect, onClose, initialText, footer }) => {
  const { tw } = useTheme();

  const handleSelect = (model) => {
    onSelect(model);
    onClose();
  };

  return (
    <Sheet isTall title="Choose a model" isVisible={isVisible} onClose={onClose}>
      <ModelPickerList initialText={initialText} onSelect={handleSelect} />
      {footer && <View style={tw`flex-row flex-wrap gap-2 px-4 pt-2`}>{footer}</View>}
    </Sheet>
  );
};

export default ModelPicker;
