import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { INPUT_TEXT_CLASSES, getFieldBoxClasses } from '../../assets/css/Field.styles.js';
import { useTheme } from '../../context/ThemeContext.js';
import FieldFrame from './FieldFrame.js';
import IconButton from './IconButton.js';

/** A labeled text input. `trailing` is a control inside its box. */
const Field = ({
  label,
  icon,
  error,
  hint,
  trailing,
  secureTextEntry = false,
  onBlur,
  style,
  ...inputProps
}) => {
  const { tw, colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { multiline, maxLength, value } = inputProps;
  const counter = multiline && maxLength ? `${value?.length ?? 0}/${maxLength}` : null;

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame label={label} icon={icon} error={error} hint={hint} counter={counter} style={style}>
      <View style={tw.style(getFieldBoxClasses({ hasError: Boolean(error), isFocused }))}>
        <TextInput
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={tw.style(INPUT_TEXT_CLASSES, 'px-3 py-3', multiline && 'max-h-48 min-h-24')}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="secondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
};

export default Field;
