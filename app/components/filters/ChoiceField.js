import { useController } from 'react-hook-form';
import { formatChoice } from '../../utils/describeFilters.js';
import FieldFrame from '../ui/FieldFrame.js';
import RadioChips from '../ui/RadioChips.js';

const ALL_LABEL = 'All';

/** One of `choices`, each `{label, value}`, or none of them unless `isRequired`. */
const ChoiceField = ({ name, label, icon, choices, isRequired = false }) => {
  const { field } = useController({ name });
  const selectedLabel = formatChoice(choices, field.value) || ALL_LABEL;
  // A search that was saved through the API can combine choices.
  const valuesByLabel = new Map([
    ...(isRequired ? [] : [[ALL_LABEL, '']]),
    ...choices.map((choice) => [choice.label, choice.value]),
    [selectedLabel, field.value],
  ]);

  return (
    <FieldFrame label={label} icon={icon}>
      <RadioChips
        label={label}
        options={[...valuesByLabel.keys()]}
        value={selectedLabel}
        onChange={(choiceLabel) => field.onChange(valuesByLabel.get(choiceLabel))}
      />
    </FieldFrame>
  );
};

export default ChoiceField;
