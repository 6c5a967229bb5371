import { getFieldBoxClasses } from '../../assets/css/Field.styles.js';
import { useTheme } from '../../context/ThemeContext.js';
import FieldFrame from './FieldFrame.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A field that shows `value` and opens a picker through `onPress`. */
const SelectField = ({ label, value, placeholder = 'Choose', onPress, error, ...frameProps }) => {
  const { tw } = useTheme();
  const text = value || placeholder;

  return (
    <FieldFrame label={label} error={error} {...frameProps}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={tw.style(getFieldBoxClasses({ hasError: Boolean(error) }), 'gap-2 px-3')}
      >
        <Text
          color={value ? 'primary' : 'secondary'}
          numberOfLines={1}
          style={tw`flex-1 text-[16px]`}
        >
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="secondary" />
      </Touchable>
    </FieldFrame>
  );
};

export default SelectField;
