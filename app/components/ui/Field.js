import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { INPUT_TEXT_CLASSES, getFieldBoxClasses } from '../../assets/css/Field.styles.js';
import { useTheme } from '../../context/ThemeContext.js';
import FieldFrame from './FieldFrame.js';
import IconButton from './IconButton.js';

/** A labeled text input. Set `isInSheet` inside a @gorhom/bottom-sheet, which tracks its focus. */
const Field = ({
  label,
  icon,
  error,
  hint,
  trailing,
  isInSheet = false,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const { tw, colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { multiline, maxLength, value } = inputProps;
  const counter = multiline && maxLength ? `${value?.length ?? 0}/${maxLength}` : null;
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame label={label} icon={icon} error={error} hint={hint} counter={counter} style={style}>
      <View style={tw.style(getFieldBoxClasses({ hasError: Boolean(error), isFocused }))}>
        <Input
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={handleFocus}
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
