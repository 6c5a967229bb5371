import { getPostalCodeExample } from '@scanline-scout/common/postalCodes.js';
import { formatWithMask } from 'react-native-mask-input';
import Field from './Field.js';

// The mask limits characters and length but not the format. Dropping a mistyped character could
// yield a different valid code, so the format is left to validation, which explains the mistake.
const POSTAL_CODE_MASK = [/[A-Z\d]/, ...Array(11).fill(/[A-Z\d -]/)];

const PostalCodeField = ({ country, onChangeText, ...fieldProps }) => {
  const example = getPostalCodeExample(country);
  const isNumeric = example !== null && !/[A-Z]/.test(example);

  const handleChangeText = (text) => {
    onChangeText(formatWithMask({ text: text.toUpperCase(), mask: POSTAL_CODE_MASK }).masked);
  };

  return (
    <Field
      label="Postal code"
      placeholder={example ? `e.g. ${example}` : undefined}
      inputMode={isNumeric ? 'numeric' : 'text'}
      autoCapitalize="characters"
      autoComplete="postal-code"
      autoCorrect={false}
      onChangeText={handleChangeText}
      {...fieldProps}
    />
  );
};

export default PostalCodeField;
