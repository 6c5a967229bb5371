import Sheet from '../ui/Sheet.js';
import ModelPickerList from './ModelPickerList.js';

/** A sheet that searches the catalog. It calls `onSelect(model)` and then `onClose()`. */
const ModelPicker = ({
  title = 'Choose a model',
  isVisible,
  onSelect,
  onClose,
  onClosed,
  ...listProps
}) => {
  const handleSelect = (model) => {
    onSelect(model);
    onClose();
  };

  return (
    <Sheet isTall title={title} isVisible={isVisible} onClose={onClose} onClosed={onClosed}>
      <ModelPickerList {...listProps} onSelect={handleSelect} />
    </Sheet>
  );
};

export default ModelPicker;
