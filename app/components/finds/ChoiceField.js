import { useController } from 'react-hook-form';
import { useTheme } from '../../context/ThemeContext.js';
import RadioChips from '../ui/RadioChips.js';

/** Binds a full-width row of chips to the form value `name`. `choices` maps each to `{label, icon}`. */
const ChoiceField = ({ name, label, choices, ...chipsProps }) => {
  const { tw } = useTheme();
  const { field } = useController({ name });

  return (
    <RadioChips
      label={label}
      options={[...choices.keys()]}
      getLabel={(value) => choices.get(value).label}
      getIcon={(value) => choices.get(value).icon}
      value={field.value}
      onChange={field.onChange}
      style={tw`grow`}
      {...chipsProps}
    />
  );
};

export default ChoiceField;
